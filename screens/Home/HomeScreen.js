import { HeaderBar } from '../../components/HeaderBar';
import { Heading } from '../../components/AppText';
import { LinkCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Page, PageScroll } from '../../components/Page';
import { lockedTopics } from '../../rules/locks';

import { formatMockScore } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { askAdult } from '../../stores/gateStore';
import { useHistoryStore } from '../../stores/historyStore';
import { useUnlockStore } from '../../stores/unlockStore';
import { ResumePrompt } from './ResumePrompt';
import { TopicCard } from './TopicCard';

export function HomeScreen({ navigation }) {
  const { topics } = useBankStore();

  const lastScore = useHistoryStore((state) => state.lastMock?.score);
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const locked = lockedTopics(topics, fullUnlocked);

  const openUnlock = () => askAdult(() => navigation.navigate('Unlock'));
  const openTopic = (topic) =>
    locked.includes(topic) ? openUnlock() : navigation.navigate('Topic', { topicId: topic.id });
  const settings = {
    icon: 'settings-outline',
    label: 'Settings',
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <Page
      header={
        <HeaderBar
          title="Vocabulary Quiz Study"
          subtitle="11+ verbal reasoning"
          action={settings}
        />
      }
    >
      <PageScroll>
        {locked.length > 0 && (
          <LinkCard
            testID="unlock-banner"
            tone="accent"
            picture={<Icon name="lock-open" size={24} tone="accent" />}
            title="Unlock all"
            detail={`${locked.length} more topics, one payment`}
            onPress={openUnlock}
          />
        )}
        <LinkCard
          testID="mock-card"
          picture={<Icon name="bar-chart" size={24} tone="accent" />}
          title="Mock Test"
          detail={
            lastScore === undefined
              ? 'No mock tests yet'
              : `Last score ${formatMockScore(lastScore)}`
          }
          onPress={() => navigation.navigate('Mock')}
        />
        <Heading>Topics</Heading>
        {topics.map((topic) => (
          <TopicCard
            key={topic.id}
            topic={topic}

            isLocked={locked.includes(topic)}
            onPress={() => openTopic(topic)}
          />
        ))}
      </PageScroll>
      <ResumePrompt navigation={navigation} />
    </Page>
  );
}
