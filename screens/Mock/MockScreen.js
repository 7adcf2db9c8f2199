import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, LinkRow, useRowStyle } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { playableTopics } from '../../rules/locks';
import { canDrawMock, MOCK_LENGTH } from '../../rules/selection';
import { formatList, formatMockScore } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { loadMocks, readMockAnswers, useHistoryStore } from '../../stores/historyStore';
import { startMock } from '../../stores/quizStore';
import { useUnlockStore } from '../../stores/unlockStore';
import { CENTRE, SPACE } from '../../theme/metrics';
import { dateOf } from './mockWording';
import { ScoreChart } from './ScoreChart';

// Rows are added as the end comes near and never taken away, so no fling can outrun them.
const GROWING_LIST = {
  disableVirtualization: true,
  initialNumToRender: 5,
  maxToRenderPerBatch: 15,
};

function refresh() {
  loadMocks();
}

function MessageCard({ icon, title, advice, children }) {
  return (
    <Card style={styles.message}>
      <Icon name={icon} size="huge" tone="accent" />
      <AppText variant="label" centred>
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary" centred>
        {advice}
      </AppText>
      {children}
    </Card>
  );
}

function Scores({ mocks, isWhole }) {
  const hasLostTests = useHistoryStore((state) => state.hasLostTests);
  const isUnreadable = !isWhole || (hasLostTests && mocks.length === 0);
  return (
    <>
      {isUnreadable && (
        <MessageCard
          icon="alert-circle"
          title={`${mocks.length > 0 ? 'Some' : 'Your'} mock scores could not be read`}
          advice="You can still take a new mock."
        >
          <View style={styles.retry}>
            <Button label="Try again" kind="outline" onPress={refresh} />
          </View>
        </MessageCard>
      )}
      {!isUnreadable && mocks.length === 0 && (
        <MessageCard
          icon="bar-chart"
          title="No mock tests yet"
          advice="Each one you finish adds a bar here."
        />
      )}
      {/* A new mock starts the chart afresh, at the newest bar and with none chosen. */}
      {mocks.length > 0 && <ScoreChart key={mocks.length} mocks={mocks} />}
    </>
  );
}

export function MockScreen({ navigation }) {
  const { topics } = useBankStore();
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const playable = playableTopics(topics, fullUnlocked);
  const sources = fullUnlocked
    ? `all ${topics.length} topics`
    : formatList(playable.map(({ title }) => title));
  const mockList = useHistoryStore((state) => state.mockList);
  // Not as soon as a mock ends: its Results would wait for the hub under them to redraw.
  useFocusEffect(refresh);
  const newestFirst = useMemo(() => [...(mockList?.mocks ?? [])].reverse(), [mockList]);
  const rowStyle = useRowStyle();

  async function openResults(mock, title) {
    const answers = await readMockAnswers(mock);
    if (answers && navigation.isFocused()) navigation.navigate('Results', { title, answers });
  }

  function renderRow({ item, index }) {
    const number = newestFirst.length - index;
    return (
      <LinkRow
        testID={`mock-row-${number}`}
        style={rowStyle(index, newestFirst.length)}
        title={`Mock ${number}`}
        detail={dateOf(item)}
        end={
          <AppText variant="title" tone="accent">
            {formatMockScore(item.score)}
          </AppText>
        }
        onPress={() => openResults(item, `Mock ${number}`)}
      />
    );
  }

  return (
    <Page
      header={
        <HeaderBar
          title="Mock Test"
          subtitle={`Scores out of ${MOCK_LENGTH}`}
          onBack={navigation.goBack}
        />
      }
      lead={
        <>
          <AppText tone="secondary">{`${MOCK_LENGTH} mixed questions from ${sources}.`}</AppText>
          {mockList && <Scores {...mockList} />}
        </>
      }
      list={{ ...GROWING_LIST, testID: 'mock-list', data: newestFirst, renderItem: renderRow }}
      footer={
        <StartButton
          label="Start Mock"
          starts={`${MOCK_LENGTH} questions`}
          obstacle={
            !canDrawMock(playable) && `Unlock all topics to take a ${MOCK_LENGTH}-question mock`
          }
          onPress={async () => (await startMock()) && navigation.navigate('Quiz')}
        />
      }
    >
      {newestFirst.length > 0 && <Heading style={styles.heading}>Past mocks</Heading>}
    </Page>
  );
}

const styles = StyleSheet.create({
  message: { ...CENTRE, paddingVertical: 2 * SPACE.edge },
  retry: { alignSelf: 'stretch' },
  heading: { marginTop: 4, marginBottom: SPACE.tight },
});
