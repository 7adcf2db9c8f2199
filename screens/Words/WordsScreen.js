import { View } from 'react-native';
import { Heading } from '../../components/AppText';
import { LinkRow, useRowStyle } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { STATUS_WORDS, StatusIcon } from '../../components/Icon';
import { MessageCard } from '../../components/MessageCard';
import { Page } from '../../components/Page';
import { StartButton } from '../../components/StartButton';
import { TopicMark } from '../../components/TopicMark';
import { playableTopics } from '../../rules/locks';
import { outcomeOf } from '../../rules/scoring';
import { formatCount } from '../../rules/wording';
import { longestWaiting, wordsToLearn } from '../../rules/wordsToLearn';
import { lookUp, useBankStore } from '../../stores/bankStore';
import { startWordsPractice } from '../../stores/starts';
import { useUnlockStore } from '../../stores/unlockStore';
import { useProgress } from '../../stores/useProgress';
import { ROW, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

function WordRow({ word: { topic, question, answer, position, topicLength }, onPress }) {
  const styles = useStyles();
  const rowStyle = useRowStyle();
  const outcome = outcomeOf(answer);
  const meaning = lookUp(question.keyWord)?.meaning;
  return (
    <>
      {position === 0 && (
        <View style={styles.topic}>
          <TopicMark topicId={topic.id} size="small" />
          <Heading>{topic.title}</Heading>
        </View>
      )}
      <LinkRow
        testID={`word-${question.id}`}
        aria-label={[question.keyWord, meaning, STATUS_WORDS[outcome]].join(', ')}
        picture={<StatusIcon status={outcome} />}
        title={question.keyWord}
        detail={meaning}
        style={rowStyle(position, topicLength)}
        onPress={onPress}
      />
    </>
  );
}

/** The whole list, or with a `topicId` that topic's part of it. */
export function WordsScreen({ navigation, route }) {
  const { topics } = useBankStore();
  const progress = useProgress();
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const words = playableTopics(topics, fullUnlocked)
    .filter(({ id }) => id === (route.params?.topicId ?? id))
    .flatMap((topic) =>
      wordsToLearn(topic, progress).map((word, position, { length }) => ({
        ...word,
        topic,
        position,
        topicLength: length,
      })),
    );
  const header = (
    <HeaderBar
      title="Words to learn"
      subtitle="Get one right and it leaves this list"
      onBack={navigation.goBack}
    />
  );
  if (words.length === 0) {
    return (
      <Page header={header}>
        <MessageCard
          icon="bookmarks"
          title="No words are waiting"
          advice="When you get a question wrong or skip it, its word waits here until you get it right."
        />
      </Page>
    );
  }

  const practice = longestWaiting(words);
  async function practise() {
    if (await startWordsPractice(practice)) navigation.navigate('Quiz');
  }
  const review = (firstPage) =>
    navigation.navigate('Review', {
      answers: words.map(({ answer }) => answer),
      unit: 'word',
      firstPage,
    });

  return (
    <Page
      header={header}
      list={{
        data: words,
        keyExtractor: ({ question }) => question.id,
        renderItem: ({ item, index }) => <WordRow word={item} onPress={() => review(index)} />,
      }}
      footer={
        <StartButton
          label="Practise these"
          starts={
            practice.length < words.length
              ? `The ${practice.length} waiting longest`
              : formatCount(practice.length, 'question')
          }
          onPress={practise}
        />
      }
    />
  );
}

const useStyles = themedStyles(() => ({
  topic: { ...ROW, gap: SPACE.tight, paddingVertical: SPACE.tight },
}));
