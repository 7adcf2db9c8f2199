import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { HeaderBar, HeaderMark } from '../../components/HeaderBar';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { isPlayable } from '../../rules/locks';
import { usualTimeMs } from '../../rules/pace';
import { countStatuses, isMastered, totalOf } from '../../rules/progress';
import { countFits, DEFAULT_COUNT, mostUsefulFilter } from '../../rules/selection';
import { formatCorrect, formatPractice, formatRoughDuration } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { startPractice, useQuizStore } from '../../stores/quizStore';
import { useUnlockStore } from '../../stores/unlockStore';
import { useProgress } from '../../stores/useProgress';
import { CountPicker } from './CountPicker';
import { ProgressCard } from './ProgressCard';
import { TopicLinks } from './TopicLinks';

/** A refund can lock the topic while it is open. A test under way is left to finish. */
function LeaveWhenInView({ navigation }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.popToTop();
  }, [isFocused, navigation]);
  return null;
}

/** The slice that the child tapped, forgotten when she comes back from a test. */
function useTappedFilter(navigation) {
  const [tapped, setTapped] = useState(null);
  useEffect(() => {
    const latestTest = () => useQuizStore.getState().session?.id;
    const testBefore = latestTest();
    return navigation.addListener('focus', () => latestTest() !== testBefore && setTapped(null));
  }, [navigation, tapped]);
  return [tapped, setTapped];
}

export function TopicScreen({ navigation, route }) {
  const topic = useBankStore((bank) => bank.topicsById.get(route.params.topicId));
  const progress = useProgress();
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const [tappedFilter, setTappedFilter] = useTappedFilter(navigation);
  const [wantedCount, setWantedCount] = useState(DEFAULT_COUNT);
  if (!isPlayable(topic, fullUnlocked)) return <LeaveWhenInView navigation={navigation} />;

  const counts = countStatuses(topic.questions, progress);
  const filter = tappedFilter ?? mostUsefulFilter(counts);
  const poolSize = filter === 'all' ? totalOf(counts) : counts[filter];
  const count = countFits(wantedCount, poolSize) ? wantedCount : 'all';
  const usualMs = usualTimeMs(topic.questions, progress);
  const aside =
    usualMs === null ? topic.summary : `usually ${formatRoughDuration(usualMs)} a question`;

  async function start() {
    if (await startPractice(topic, filter, count)) navigation.navigate('Quiz');
  }

  return (
    <Page
      header={
        <HeaderBar
          title={topic.title}
          subtitle={`${formatCorrect(counts)} · ${aside}`}
          onBack={navigation.goBack}
          end={<HeaderMark topicId={topic.id} />}
        />
      }
      lead={<ProgressCard counts={counts} filter={filter} onFilter={setTappedFilter} />}
      footer={
        <>
          <CountPicker count={count} poolSize={poolSize} onCount={setWantedCount} />
          <StartButton
            label="Start"
            starts={formatPractice(filter, count === 'all' ? poolSize : count)}
            obstacle={poolSize === 0 && 'No questions in this group'}
            onPress={start}
          />
        </>
      }
    >
      {isMastered(counts) && (
        <Notice
          tone="correct"
          icon="trophy"
          message={`Well done! All ${counts.correct} are green.`}
        />
      )}
      <TopicLinks
        topic={topic}
        progress={progress}
        isNew={counts.unattempted === totalOf(counts)}
        navigation={navigation}
      />
    </Page>
  );
}
