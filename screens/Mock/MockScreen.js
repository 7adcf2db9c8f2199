import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { LinkRow, useRowStyle } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Page } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { playableTopics } from '../../rules/locks';
import { canDrawMock, MOCK_LENGTH } from '../../rules/selection';
import { formatList, formatMockScore } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { loadMocks, readMockAnswers } from '../../stores/historyStore';
import { startMock } from '../../stores/starts';
import { useUnlockStore } from '../../stores/unlockStore';
import { SPACE } from '../../theme/metrics';
import { dateOf } from './mockWording';
import { Scores } from './Scores';

// Rows are added as the end comes near and never taken away, so no fling can outrun them.
const GROWING_LIST = {
  disableVirtualization: true,
  initialNumToRender: 6,
  maxToRenderPerBatch: 15,
};

export function MockScreen({ navigation }) {
  const { topics } = useBankStore();
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const playable = playableTopics(topics, fullUnlocked);
  const sources = fullUnlocked
    ? `all ${topics.length} topics`
    : formatList(playable.map(({ title }) => title));
  const [newestFirst, setNewestFirst] = useState([]);
  const refresh = useCallback(() => {
    // The chart is drawn first, and the rows follow it.
    loadMocks().then(({ mocks }) => startTransition(() => setNewestFirst([...mocks].reverse())));
  }, []);
  // On coming into view, and not when a mock ends: redrawing the hidden hub would delay Results.
  useFocusEffect(refresh);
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
          <Scores onRetry={refresh} />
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
  heading: { marginTop: 4, marginBottom: SPACE.tight },
});
