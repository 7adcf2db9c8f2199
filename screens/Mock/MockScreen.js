import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { LinkRow, useRowStyle } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { ListPage } from '../../components/ListPage';
import { StartButton } from '../../components/StartButton';
import { playableTopics } from '../../rules/locks';
import { canDrawMock, MOCK_LENGTH } from '../../rules/selection';
import { formatList, formatMockScore } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { loadMocks, readMockAnswers, useHistoryStore } from '../../stores/historyStore';
import { startMock } from '../../stores/starts';
import { useUnlockStore } from '../../stores/unlockStore';
import { SPACE } from '../../theme/metrics';
import { dateOf } from './mockWording';
import { Scores } from './Scores';

// The chart fills most of the first screen, and a row is quick to draw as she nears it.
const FEW_ROWS_AHEAD = { initialNumToRender: 4, windowSize: 5 };

const MockRow = memo(function MockRow({ mock, index, count, onOpen }) {
  const rowStyle = useRowStyle();
  const number = count - index;
  const title = `Mock ${number}`;
  return (
    <LinkRow
      testID={`mock-row-${number}`}
      style={rowStyle(index, count)}
      title={title}
      detail={dateOf(mock)}
      end={
        <AppText variant="title" tone="accent" style={styles.score}>
          {formatMockScore(mock.score)}
        </AppText>
      }
      onPress={() => onOpen(mock, title)}
    />
  );
});

function refresh() {
  loadMocks();
}

export function MockScreen({ navigation }) {
  const { topics } = useBankStore();
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const playable = playableTopics(topics, fullUnlocked);
  const sources = fullUnlocked
    ? `all ${topics.length} topics`
    : formatList(playable.map(({ title }) => title));
  const mockList = useHistoryStore((state) => state.mockList);
  const newestFirst = [...(mockList?.mocks ?? [])].reverse();
  // The scores are read when the hub comes into view. Redrawing it as a mock ends would delay Results.
  useFocusEffect(refresh);

  // She may have started the mock from far down the list, and should come back to its new bar.
  const page = useRef(null);
  const count = newestFirst.length;
  useEffect(() => page.current.scrollToTop(), [count]);

  const openResults = useCallback(
    async (mock, title) => {
      const answers = await readMockAnswers(mock);
      // She may have left the hub while the answers were being read.
      if (answers && navigation.isFocused()) navigation.navigate('Results', { title, answers });
    },
    [navigation],
  );
  const renderRow = ({ item, index }) => (
    <MockRow mock={item} index={index} count={count} onOpen={openResults} />
  );

  return (
    <ListPage
      ref={page}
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
      list={{ ...FEW_ROWS_AHEAD, testID: 'mock-list', data: newestFirst, renderItem: renderRow }}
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
      {count > 0 && <Heading style={styles.heading}>Past mocks</Heading>}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4, marginBottom: SPACE.tight },
  // With large text, a phone would otherwise squeeze "33/50" onto two lines.
  score: { flexShrink: 0 },
});
