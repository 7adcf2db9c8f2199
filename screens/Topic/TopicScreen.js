import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { HeaderBar, HeaderMark } from '../../components/HeaderBar';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { isPlayable } from '../../rules/locks';
import { usualTimeMs } from '../../rules/pace';
import { countStatuses, isMastered, isUntried } from '../../rules/progress';
import { formatCorrect, formatPractice, formatRoughDuration } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { startPractice } from '../../stores/starts';
import { useUnlockStore } from '../../stores/unlockStore';
import { useProgress } from '../../stores/useProgress';
import { CountPicker } from './CountPicker';
import { PracticeChoice, usePracticeChoice } from './PracticeChoice';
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

function StartControls({ topic, navigation }) {
  const { filter, poolSize, count, chooseCount } = usePracticeChoice();
  async function start() {
    if (await startPractice(topic, filter, count)) navigation.navigate('Quiz');
  }
  return (
    <>
      <CountPicker count={count} poolSize={poolSize} onCount={chooseCount} />
      <StartButton
        label="Start"
        starts={formatPractice(filter, count === 'all' ? poolSize : count)}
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
  const usualMs = usualTimeMs(topic.questions, progress);
  const aside =
    usualMs === null ? topic.summary : `usually ${formatRoughDuration(usualMs)} a question`;

  return (
    <PracticeChoice counts={counts} navigation={navigation}>
      <Page
        header={
          <HeaderBar
            title={topic.title}
            subtitle={`${formatCorrect(counts)} · ${aside}`}
            onBack={navigation.goBack}
            end={<HeaderMark topicId={topic.id} />}
          />
        }
        lead={<ProgressCard counts={counts} />}
        footer={<StartControls topic={topic} navigation={navigation} />}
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
          isNew={isUntried(counts)}
          navigation={navigation}
        />
      </Page>
    </PracticeChoice>
  );
}
