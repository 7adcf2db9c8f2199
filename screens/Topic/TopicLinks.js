import { LinkRow, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { formatCount, formatSample } from '../../rules/wording';
import { wordsToLearn } from '../../rules/wordsToLearn';

export function TopicLinks({ topic, progress, isNew, navigation }) {
  const words = wordsToLearn(topic, progress).map(({ question }) => question.keyWord);
  const open = (screen) => () => navigation.navigate(screen, { topicId: topic.id });
  const wordsLink = {
    testID: 'words-row',
    picture: <Icon name="bookmarks" tone="accent" />,
    title: words.length > 0 ? `${formatCount(words.length, 'word')} to learn` : 'Words to learn',
    detail: words.length > 0 ? formatSample(words, 3) : 'None waiting',
    onPress: open('Words'),
  };
  const exampleLink = {
    testID: 'how-it-works',
    picture: <Icon name="bulb" tone="accent" />,
    title: 'How it works',
    detail: isNew ? 'New to this? See an example first' : 'An example and a tip',
    tone: isNew ? 'accent' : undefined,
    onPress: open('Example'),
  };
  return (
    <ListCard
      items={isNew ? [exampleLink, wordsLink] : [wordsLink, exampleLink]}
      renderRow={(link, style) => <LinkRow key={link.testID} style={style} {...link} />}
    />
  );
}
