import { useState } from 'react';
import { useRowStyle } from '../../components/Card';
import { HeaderBar, HeaderMark } from '../../components/HeaderBar';
import { ListPage } from '../../components/ListPage';
import { MessageCard } from '../../components/MessageCard';
import { StartButton } from '../../components/StartButton';
import { noteViewChange } from '../../components/tapGuard';
import { formatCount } from '../../rules/wording';
import { longestWaiting, sectionsOf, wordsToLearn } from '../../rules/wordsToLearn';
import { replacedQuestions, useBankStore } from '../../stores/bankStore';
import { startCheck, startWordsPractice } from '../../stores/starts';
import { useProgress } from '../../stores/useProgress';
import { useWordsToLearn } from '../../stores/useWordsToLearn';
import { CheckCard } from './CheckCard';
import { CoverToggle } from './CoverToggle';
import { PuzzleRow, SectionHeading, WordRow } from './WordRow';

// As many as an upright phone has room for. The list draws the rest just after.
const ROWS_IN_VIEW = 8;

const HOW_WORDS_GET_HERE =
  'When you get a question wrong or skip it, its word waits here until you get it right. ' +
  'Three days after a right answer, you can check here that you still know it.';

function PractiseButton({ waiting, onStart }) {
  const practice = longestWaiting(waiting);
  const { length } = practice;
  return (
    <StartButton
      label="Practise these"
      starts={
        length < waiting.length ? `The ${length} waiting longest` : formatCount(length, 'question')
      }
      onPress={() => onStart(practice)}
    />
  );
}

/** The whole list, or with a `topicId` that topic's part of it. */
export function WordsScreen({ navigation, route }) {
  const topicId = route.params?.topicId;
  const { topics, topicsById } = useBankStore();
  const progress = useProgress();
  const rowStyle = useRowStyle();
  // While the meanings are covered, the ids of the rows that she has uncovered. Otherwise null.
  const [uncovered, setUncovered] = useState(null);
  const { waiting, checkSize, drawCheck } = useWordsToLearn(progress, topicId);
  const earlier = wordsToLearn(replacedQuestions(progress, topicId), progress);
  const sections = sectionsOf(waiting, earlier, topics);
  const hasMeanings = sections.some(({ kind }) => kind !== 'puzzles');
  const rows = sections.flatMap((section) =>
    section.words.map((word, position) => ({ ...word, section, position })),
  );

  async function openQuiz(start, questions) {
    if (await start(questions, topicId)) navigation.navigate('Quiz');
  }

  function review(firstPage) {
    const answers = rows.map(({ answer }) => answer);
    navigation.navigate('Review', { answers, unit: 'word', firstPage });
  }

  function uncover({ id }) {
    // Otherwise a double tap would go straight on to Review.
    noteViewChange();
    setUncovered([...uncovered, id]);
  }

  function renderRow({ item: { question, section, position }, index }) {
    const style = rowStyle(position, section.words.length);
    const isCovered = uncovered !== null && !uncovered.includes(question.id);
    return (
      <>
        {position === 0 && <SectionHeading section={section} />}
        {section.kind === 'puzzles' ? (
          <PuzzleRow question={question} style={style} onPress={() => review(index)} />
        ) : (
          <WordRow
            question={question}
            isCovered={isCovered}
            style={style}
            onPress={() => (isCovered ? uncover(question) : review(index))}
          />
        )}
      </>
    );
  }

  return (
    <ListPage
      header={
        <HeaderBar
          title="Words to learn"
          subtitle={topicId ? `${topicsById.get(topicId).title} only` : 'All topics'}
          onBack={navigation.goBack}
          end={topicId && <HeaderMark topicId={topicId} />}
        />
      }
      lead={
        (checkSize > 0 || hasMeanings) && (
          <>
            {checkSize > 0 && (
              <CheckCard size={checkSize} onPress={() => openQuiz(startCheck, drawCheck())} />
            )}
            {hasMeanings && (
              <CoverToggle
                isOn={uncovered !== null}
                onPress={() => setUncovered(uncovered ? null : [])}
              />
            )}
          </>
        )
      }
      footerUnder="lead"
      list={{
        testID: 'words-list',
        data: rows,
        keyExtractor: ({ question }) => question.id,
        initialNumToRender: ROWS_IN_VIEW,
        renderItem: renderRow,
      }}
      footer={
        waiting.length > 0 && (
          <PractiseButton
            waiting={waiting}
            onStart={(questions) => openQuiz(startWordsPractice, questions)}
          />
        )
      }
    >
      {waiting.length === 0 && (
        <MessageCard icon="bookmarks" title="No words are waiting" advice={HOW_WORDS_GET_HERE} />
      )}
    </ListPage>
  );
}
