import retired from '../assets/retiredQuestions.json';
import released from '../scripts/bank/released.json';
import { findQuestion, lookUp, useBankStore } from './bankStore';

const { topics, questionsById } = useBankStore.getState();

test('every question that was ever released can still be found', () => {
  const ids = Object.keys(released);
  expect(ids.map((id) => findQuestion(id)?.id)).toEqual(ids);
  expect(findQuestion('unknown')).toBeUndefined();
});

test('a retired question is in no topic, so no test draws it and no pie counts it', () => {
  const drawable = topics.flatMap(({ questions }) => questions.map(({ id }) => id));
  expect(retired).not.toHaveLength(0);
  expect(retired.filter(({ id }) => drawable.includes(id) || questionsById.has(id))).toEqual([]);
});

test('every word of every question has a meaning', () => {
  const words = [...questionsById.values()].flatMap((question) => question.words);
  expect(words.filter((word) => !lookUp(word)?.meaning)).toEqual([]);
});

test.each(['zzz', 'constructor', '__proto__'])('"%s" has no glossary entry', (word) => {
  expect(lookUp(word)).toBeUndefined();
});
