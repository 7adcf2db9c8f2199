import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowWords, TappableCard } from '../../components/Card';
import { HeaderBar, HeaderButton } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { NotSavedNotice } from '../../components/NotSavedNotice';
import { Page } from '../../components/Page';
import { lockedTopics } from '../../rules/locks';
import { useBankStore } from '../../stores/bankStore';
import { askAdult } from '../../stores/gateStore';
import { useHistoryStore } from '../../stores/historyStore';
import { useUnlockStore } from '../../stores/unlockStore';
import { useProgress } from '../../stores/useProgress';
import { useWordsToLearn } from '../../stores/useWordsToLearn';
import { ROW, TOUCH_TARGET, WRAPPING_ROW } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { BankNotice } from './BankNotice';
import { mockLine } from './mockLine';
import { TopicCard } from './TopicCard';

function Shortcut({ icon, title, detail, ...props }) {
  const styles = useStyles();
  return (
    <TappableCard style={styles.shortcut} {...props}>
      <Icon name={icon} tone="accent" />
      <RowWords title={title} detail={detail} />
    </TappableCard>
  );
}

function WordsShortcut({ progress, onPress }) {
  const { waiting, checkSize } = useWordsToLearn(progress);
  const parts = [
    waiting.length > 0 && `${waiting.length} waiting`,
    checkSize > 0 && `${checkSize} to check`,
  ];
  return (
    <Shortcut
      testID="words-card"
      icon="bookmarks"
      title="Words to learn"
      detail={parts.filter(Boolean).join(', ') || 'None waiting'}
      onPress={onPress}
    />
  );
}

function MockShortcut({ onPress }) {
  const detail = useHistoryStore(mockLine);
  return (
    <Shortcut
      testID="mock-card"
      icon="bar-chart"
      title="Mock Test"
      detail={detail}
      onPress={onPress}
    />
  );
}

function UnlockBanner({ lockedCount, onPress }) {
  const styles = useStyles();
  return (
    <TappableCard testID="unlock-banner" tone="accent" style={styles.banner} onPress={onPress}>
      <Icon name="lock-open" tone="accent" />
      <View style={styles.bannerWords}>
        <AppText variant="label">Unlock all</AppText>
        <AppText variant="caption" tone="secondary">{`${lockedCount} more topics`}</AppText>
      </View>
      <Icon name="chevron-forward" size="small" />
    </TappableCard>
  );
}

export function HomeScreen({ navigation }) {
  const styles = useStyles();
  const { topics } = useBankStore();
  const progress = useProgress();
  const isUnsaved = useHistoryStore((state) => state.isUnsaved);
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const locked = lockedTopics(topics, fullUnlocked);

  const openUnlock = () => askAdult('unlock', () => navigation.navigate('Unlock'));
  const openTopic = (topic) =>
    locked.includes(topic) ? openUnlock() : navigation.navigate('Topic', { topicId: topic.id });
  const openSettings = () => navigation.navigate('Settings');

  return (
    <Page
      header={
        <HeaderBar
          title="Vocabulary Quiz Study"
          subtitle="11+ verbal reasoning"
          end={<HeaderButton icon="settings-outline" label="Settings" onPress={openSettings} />}
        />
      }
    >
      {isUnsaved && <NotSavedNotice />}
      <BankNotice progress={progress} />
      <View style={styles.grid}>
        <WordsShortcut progress={progress} onPress={() => navigation.navigate('Words')} />
        <MockShortcut onPress={() => navigation.navigate('Mock')} />
      </View>
      {locked.length > 0 && <UnlockBanner lockedCount={locked.length} onPress={openUnlock} />}
      <View style={[styles.grid, styles.topics]}>
        {topics.map((topic) => (
          <TopicCard
            key={topic.id}
            topic={topic}
            progress={progress}
            isLocked={locked.includes(topic)}
            onPress={() => openTopic(topic)}
          />
        ))}
      </View>
    </Page>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: fit.spacing },
  topics: { flexGrow: 1, alignContent: 'stretch' },
  shortcut: {
    flexGrow: 1,
    minWidth: '45%',
    // They share a row, however long their words are, unless large text needs the whole width.
    flexBasis: fit.hasLargeText ? 'auto' : 0,
    maxWidth: '100%',
    paddingVertical: 10,
    ...(fit.isWide ? ROW : { gap: 4 }),
  },
  banner: { ...ROW, minHeight: TOUCH_TARGET * fit.scale, paddingVertical: 4 },
  bannerWords: { ...WRAPPING_ROW, flex: 1, justifyContent: 'flex-start' },
}));
