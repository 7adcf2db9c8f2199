import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card, LinkRow, useRowStyle } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Page } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { playableTopics } from '../../rules/locks';
import { canDrawMock, MOCK_LENGTH } from '../../rules/selection';
import { formatList, formatMockScore } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { readMockAnswers, readMocks, useHistoryStore } from '../../stores/historyStore';
import { startMock } from '../../stores/quizStore';
import { useUnlockStore } from '../../stores/unlockStore';
import { SPACE } from '../../theme/metrics';
import { dateOf } from './mockWording';
import { ScoreChart } from './ScoreChart';

/** Oldest first; null until they have been read. */
function useMocks() {
  const lastMockId = useHistoryStore((state) => state.lastMock?.id);
  const [mocks, setMocks] = useState(null);
  useEffect(() => {
    readMocks().then((read) => setMocks(read.mocks));
  }, [lastMockId]);
  return mocks;
}

function Overview({ mocks, sources }) {
  return (
    <View style={styles.overview}>
      <AppText tone="secondary">{`${MOCK_LENGTH} mixed questions from ${sources}.`}</AppText>
      <Card style={styles.chartCard}>
        {mocks?.length > 0 && <ScoreChart mocks={mocks} />}
        {mocks?.length === 0 && (
          <AppText variant="label" tone="secondary" centred>
            No mock tests yet
          </AppText>
        )}
      </Card>
      {mocks?.length > 0 && <Heading>Past mocks</Heading>}
    </View>
  );
}

export function MockScreen({ navigation }) {
  const { topics } = useBankStore();
  const playable = playableTopics(
    topics,
    useUnlockStore((state) => state.fullUnlocked),
  );
  const mocks = useMocks();
  const rowStyle = useRowStyle();
  const newestFirst = useMemo(() => [...(mocks ?? [])].reverse(), [mocks]);
  const sources =
    playable.length === topics.length
      ? `all ${topics.length} topics`
      : formatList(playable.map(({ title }) => title));

  async function openResults(mock, number) {
    const answers = await readMockAnswers(mock);
    if (answers && navigation.isFocused())
      navigation.navigate('Results', { title: `Mock ${number}`, answers });
  }

  function renderRow({ item, index }) {
    const number = mocks.length - index;
    return (
      <LinkRow
        style={rowStyle(index, mocks.length)}
        testID={`mock-row-${number}`}
        title={`Mock ${number}`}
        detail={dateOf(item)}
        end={
          <AppText variant="title" tone="accent">
            {formatMockScore(item.score)}
          </AppText>
        }
        onPress={() => openResults(item, number)}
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
      list={{ data: newestFirst, renderItem: renderRow, initialNumToRender: 6, windowSize: 3 }}
    >
      <Overview mocks={mocks} sources={sources} />
    </Page>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.gap },
  chartCard: {
    minHeight: 224,
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
    gap: SPACE.tight,
  },
});
