import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { HeaderBar, HeaderMark } from '../../components/HeaderBar';
import { Page } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { isPlayable } from '../../rules/locks';
import { topicPace } from '../../rules/pace';
import { countStatuses, isMastered } from '../../rules/progress';
import { filterPool } from '../../rules/selection';
import { formatCorrect, formatPractice, formatRoughDuration } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { startPractice } from '../../stores/starts';
import { useUnlockStore } from '../../stores/unlockStore';
import { useProgress } from '../../stores/useProgress';
import { AllGreenNotice } from './AllGreenNotice';
import { CountPicker } from './CountPicker';
import { PracticeChoice, usePracticeChoice } from './PracticeChoice';
import { ProgressCard } from './ProgressCard';
import { TopicLinks } from './TopicLinks';
import { TopicStars } from './TopicStars';

/** A refund can lock the topic while it is open. A test under way is left to finish. */
function LeaveWhenInView({ navigation }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.popToTop();
  }, [isFocused, navigation]);
  return null;
}

function StartControls({ topic, progress, navigation }) {
  const { filter, poolSize, count, chooseCount } = usePracticeChoice();
  // An unattempted question has a record only if she has skipped it.
  const { length: skipped } = filterPool(topic.questions, progress, 'unattempted').filter(
    ({ id }) => progress.questions[id],
  );
  async function start() {
    if (await startPractice(topic, filter, count)) navigation.navigate('Quiz');
  }
  return (
    <>
      <CountPicker count={count} poolSize={poolSize} onCount={chooseCount} />
      <StartButton
        label="Start"
        starts={formatPractice(filter, count === 'all' ? poolSize : count, { poolSize, skipped })}
        obstacle={poolSize === 0 && 'No questions in this group'}
        onPress={start}
      />
    </>
  );
}

export function TopicScreen({ navigation, route }) {
  const topic = useBankStore((bank) => bank.topicsById.get(route.params.topicId));
  const progress = useProgress();
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  if (!isPlayable(topic, fullUnlocked)) return <LeaveWhenInView navigation={navigation} />;

  const counts = countStatuses(topic.questions, progress);
  const pace = topicPace(topic, progress);
  const aside = pace ? `usually ${formatRoughDuration(pace.medianMs)} a question` : topic.summary;

  return (
    <PracticeChoice counts={counts} progress={progress} firstFilter={route.params.filter}>
      <Page
        header={
          <HeaderBar
            title={topic.title}
            subtitle={`${formatCorrect(counts)} · ${aside}`}
            onBack={navigation.goBack}
            end={<HeaderMark topicId={topic.id} />}
          />
        }
        lead={
          <ProgressCard counts={counts}>
            <TopicStars questions={topic.questions} progress={progress} />
          </ProgressCard>
        }
        footer={<StartControls topic={topic} progress={progress} navigation={navigation} />}
      >
        {isMastered(counts) && <AllGreenNotice questions={topic.questions} progress={progress} />}
        <TopicLinks topic={topic} progress={progress} navigation={navigation} />
      </Page>
    </PracticeChoice>
  );
}
