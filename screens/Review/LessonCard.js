import { StyleSheet } from 'react-native';
import { Heading } from '../../components/AppText';
import { MarkedText } from '../../components/MarkedText';
import { QuestionCard } from '../../components/QuestionCard';
import { FORMS } from '../../rules/forms.mjs';
import { marked, markInstructions } from '../../rules/marks.mjs';
import { lookUp } from '../../stores/bankStore';
import { useTheme } from '../../theme/theme';
import { ExampleSentence } from './ExampleSentence';
import { LetterTiles, OrderedWords } from './LessonPictures';

function Definition({ word, isNamed, hasExample }) {
  const entry = lookUp(word);
  if (!entry) return null;
  const name = isNamed ? [marked('stressed', `${word} `)] : [];
  return (
    <>
      <MarkedText
        centred
        pieces={[...name, marked('quiet', `(${entry.partOfSpeech}) `), entry.meaning]}
      />
      {hasExample && <ExampleSentence word={word} centred />}
    </>
  );
}

/** The question, drawn so that its answer can be seen. */
export function LessonCard({ topic, question, lesson }) {
  const { groups, headword, rows, misspelling, tiles, defines } = lesson;
  const isFixedQuestion = FORMS[question.form].groups.length === 0;
  const { isWide } = useTheme().fit;
  return (
    <QuestionCard testID="lesson" topicId={topic.id} style={isWide && styles.filling}>
      <MarkedText
        role="heading"
        aria-level={2}
        variant="caption"
        tone="secondary"
        centred
        pieces={markInstructions(isFixedQuestion ? question.prompt : topic.instructions)}
      />
      {headword && (
        <Heading level={3} variant="display" tone="text" centred>
          {headword}
        </Heading>
      )}
      {groups.map((pieces, index) => (
        <MarkedText key={index} variant="option" centred pieces={pieces} />
      ))}
      {rows && <OrderedWords rows={rows} />}
      {misspelling && <MarkedText tone="secondary" pieces={[marked('struck', misspelling)]} />}
      {tiles?.map((tile, index) => (
        <LetterTiles key={index} {...tile} />
      ))}
      {defines && (
        <Definition
          word={defines}
          isNamed={!headword && !tiles}
          hasExample={defines === question.keyWord}
        />
      )}
    </QuestionCard>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
