import { distance } from 'fastest-levenshtein';
import { answerOf } from '../../rules/forms.mjs';
import { causeIf, eachQuestion, fault, quoted, repeats } from './faults.mjs';
import { answerWordsOf, promptWordsOf } from './questions.mjs';

function candidatesOf(question) {
  const answerWords = answerWordsOf(question);
  if (question.form === 'join') return answerWords.slice(-1);
  if (question.form === 'opposite-pair') return answerWords;
  return [...promptWordsOf(question), ...answerWords];
}

export const checkKeyWords = eachQuestion((question) => {
  const { form, keyWord } = question;
  const answer = answerOf(question);
  if (form === 'spelling') {
    const isClose = distance(answer, keyWord) <= keyWord.length / 2;
    return causeIf(!isClose, `the key word "${keyWord}" is not the right spelling of "${answer}"`);
  }
  const candidates = candidatesOf(question);
  return causeIf(
    !candidates.includes(keyWord),
    `the key word "${keyWord}" is not among the words that it teaches: ${quoted(candidates)}`,
  );
});

/** A key word names its question in lists, so no two may share one. */
export const checkKeyWordsDiffer = ({ questions }) =>
  repeats(questions, ({ keyWord }) => keyWord).map(([{ id, keyWord }, earlier]) =>
    fault(id, `the key word "${keyWord}" is also that of ${earlier.id}`),
  );
