import { LinkRow, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { formatCount, formatSample } from '../../rules/wording';
import { isPuzzle } from '../../rules/wordsToLearn';
import { replacedQuestions } from '../../stores/bankStore';
import { useWordsToLearn } from '../../stores/useWordsToLearn';

function wordsLines({ waiting, checkSize }) {
  const toCheck = checkSize > 0 && `${checkSize} ready to check`;
  if (waiting.length === 0) return { title: 'Words to learn', detail: toCheck || 'None waiting' };
  const questions = waiting.map(({ question }) => question);
  const keyWords = questions.map(({ keyWord }) => keyWord);
  return {
    title: questions.every(isPuzzle)
      ? `${formatCount(questions.length, 'puzzle')} to try again`
      : `${formatCount(questions.length, 'word')} to learn`,
    detail: toCheck ? `and ${toCheck}` : formatSample(keyWords, 3),
  };
}

/** A skip counts as meeting the topic, and so does a question that has since been replaced. */
const isNewTo = ({ id, questions }, progress) =>
  !questions.some((question) => progress.questions[question.id]) &&
  replacedQuestions(progress, id).length === 0;

export function TopicLinks({ topic, progress, navigation }) {
  const isNew = isNewTo(topic, progress);
  const open = (screen) => () => navigation.navigate(screen, { topicId: topic.id });
  const wordsLink = {
    testID: 'words-row',
    picture: <Icon name="bookmarks" tone="accent" />,
    ...wordsLines(useWordsToLearn(progress, topic.id)),
    onPress: open('Words'),
  };
  const exampleLink = {
    testID: 'how-it-works',
    picture: <Icon name="bulb" tone="accent" />,
    title: 'How it works',
    detail: isNew ? 'New to this? Try an example first' : 'Try an example',
    tone: isNew ? 'accent' : undefined,
    onPress: open('Example'),
  };
  const links = topic.examples.length > 0 ? [wordsLink, exampleLink] : [wordsLink];
  return (
    <ListCard
      items={isNew ? links.reverse() : links}
      renderRow={(link, style) => <LinkRow key={link.testID} style={style} {...link} />}
    />
  );
}
