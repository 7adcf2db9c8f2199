import { eachQuestion, quoted, repeats } from './faults.mjs';
import { vocabularyOf } from './questions.mjs';

/** The bank's vocabulary is counted from `words`, so it must list exactly what the child sees. */
export const checkWordLists = eachQuestion((question) => {
  const { words } = question;
  const expected = vocabularyOf(question);
  const problems = {
    lacks: expected.filter((word) => !words.includes(word)),
    'should not have': words.filter((word) => !expected.includes(word)),
    repeats: repeats(words).map(([word]) => word),
  };
  return Object.entries(problems)
    .filter(([, found]) => found.length)
    .map(([problem, found]) => `words ${problem} ${quoted(found)}`);
});
