import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { MarkedText } from '../../components/MarkedText';
import { QuestionCard } from '../../components/QuestionCard';
import { marked } from '../../rules/marks.mjs';
import { entryFor } from '../../stores/entryFor';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/theme';
import { LetterTiles, Misspelling, OrderedWords } from './LessonPictures';
import { WordMeaning } from './WordMeaning';

/** The meaning of the large word above it. */
function Definition({ entry: { partOfSpeech, meaning, example } }) {
  const lead = partOfSpeech ? [marked('quiet', `(${partOfSpeech}) `)] : [];
  return (
    <View>
      {meaning && <MarkedText centred pieces={[...lead, marked('stressed', meaning)]} />}
      {example && <AppText variant="caption" tone="secondary" centred>{`“${example}”`}</AppText>}
    </View>
  );
}

/** A group of the question's words, each with its meaning. Those of the right answer are lit. */
function WordGroup({ question, words, answerWords }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {words.map((word, index) => (
        <WordMeaning
          key={index}
          word={word}
          meaning={entryFor(question, word).meaning}
          isLit={answerWords.includes(word)}
        />
      ))}
    </View>
  );
}

/** The question, drawn so that its answer can be seen. */
export function LessonCard({ question, lesson }) {
  const styles = useStyles();
  const { isWide } = useTheme().fit;
  const { headword, groups, lines, rows, misspelling, tiles, defines } = lesson.picture;
  return (
    <QuestionCard testID="lesson" topicId={question.topicId} style={isWide && styles.filling}>
      <MarkedText
        role="heading"
        aria-level={2}
        variant="caption"
        tone="secondary"
        centred
        pieces={lesson.asks}
      />
      {headword && (
        <Heading level={3} variant="display" tone="text" centred>
          {headword}
        </Heading>
      )}
      {groups?.map((words, index) => (
        <WordGroup key={index} question={question} words={words} answerWords={lesson.right.words} />
      ))}
      {lines?.map((pieces, index) => (
        <MarkedText key={index} variant="option" centred pieces={pieces} />
      ))}
      {rows && <OrderedWords rows={rows} />}
      {misspelling && <Misspelling word={misspelling} />}
      {tiles?.map((tile, index) => (
        <LetterTiles key={index} {...tile} />
      ))}
      {defines && <Definition entry={entryFor(question, defines)} />}
    </QuestionCard>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  filling: { flexGrow: 1 },
  group: {
    alignSelf: 'stretch',
    gap: fit.isShort ? 0 : 3,
    paddingVertical: fit.spacing - 4,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
