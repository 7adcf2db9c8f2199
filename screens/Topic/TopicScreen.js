import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { HeaderBar } from '../../components/HeaderBar';
import { Notice } from '../../components/Notice';
import { Page, PageScroll } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { isPlayable } from '../../rules/locks';
import { countStatuses, isMastered } from '../../rules/progress';
import { countFits, DEFAULT_COUNT, filterPool } from '../../rules/selection';
import { formatCorrect } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { useHistoryStore } from '../../stores/historyStore';
import { startPractice } from '../../stores/quizStore';
import { useUnlockStore } from '../../stores/unlockStore';
import { CountPicker } from './CountPicker';
import { ProgressCard } from './ProgressCard';

/** A refund can lock the topic while it is open. A test under way is left to finish. */
function LeaveWhenInView({ navigation }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.popToTop();
  }, [isFocused, navigation]);
  return null;
}

export function TopicScreen({ navigation, route }) {
  const topic = useBankStore((bank) => bank.topicsById.get(route.params.topicId));
  const progress = useHistoryStore((state) => state.progress);
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const [filter, setFilter] = useState('all');
  const [wantedCount, setWantedCount] = useState(DEFAULT_COUNT);
  const counts = countStatuses(topic.questions, progress);
  const mastered = isMastered(counts);

  // The last mistake put right should be met by the whole green pie, not by an empty red slice.
  const [wasMastered, setWasMastered] = useState(mastered);
  if (mastered !== wasMastered) {
    setWasMastered(mastered);
    setFilter('all');
  }

  if (!isPlayable(topic, fullUnlocked)) return <LeaveWhenInView navigation={navigation} />;

  const poolSize = filterPool(topic.questions, progress, filter).length;
  const count = countFits(wantedCount, poolSize) ? wantedCount : 'all';

  return (
    <Page
      header={
        <HeaderBar
          title={topic.title}
          subtitle={formatCorrect(counts)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <StartButton
          label="Start"
          obstacle={poolSize === 0 && 'No questions in this group'}
          onPress={() => startPractice(topic, filter, count) && navigation.navigate('Quiz')}
        />
      }
    >
      <PageScroll>
        {mastered && (
          <Notice
            tone="correct"
            icon="trophy"
            message={`Well done! You know all ${counts.correct}.`}
          />
        )}
        <ProgressCard counts={counts} filter={filter} onFilter={setFilter} />
        <CountPicker count={count} poolSize={poolSize} onCount={setWantedCount} />
      </PageScroll>
    </Page>
  );
}
