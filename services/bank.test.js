import bundled from '../assets/questionBank.json';
import { indexBank, withoutInvalidQuestions } from './bank';

let warn;
beforeEach(() => (warn = jest.spyOn(console, 'warn').mockImplementation(() => {})));
afterEach(() => warn.mockRestore());

test('the bundled bank loads whole: nine topics of 40, three of them free', () => {
  const { topics } = indexBank();
  expect(withoutInvalidQuestions()).toBeNull();
  expect(warn).not.toHaveBeenCalled();
  expect(topics.map(({ questions }) => questions.length)).toEqual(Array(9).fill(40));
  expect(topics.filter((topic) => topic.freeInLite).map(({ id }) => id)).toEqual([
    'alphabetical-order',
    'antonyms',
    'synonyms',
  ]);
});

const [first, second, third] = bundled.questions;

test.each([
  [{ ...second, correctIndex: 5 }, 'correctIndex is past the options'],
  [{ ...second, correctIndex: -1 }, 'correctIndex'],
  [{ ...second, options: ['only'] }, 'options'],
  [{ ...second, prompt: '' }, 'prompt'],
  [{ ...second, form: 'riddle' }, 'form'],
  [{ ...second, keyWord: undefined }, 'keyWord'],
  [{ ...second, topicId: 'riddles' }, 'there is no topic "riddles"'],
  [{ ...second, id: first.id }, 'its id is already taken'],
  [null, 'Expected object'],
])('a bad question is dropped and logged, and the rest play (%#)', (bad, cause) => {
  const source = { topics: bundled.topics, questions: [first, bad, third] };
  expect(indexBank(source).topics).toHaveLength(9);
  const { topics } = withoutInvalidQuestions(source);
  expect(topics.flatMap(({ questions }) => questions)).toEqual([first, third]);
  expect(warn.mock.calls).toEqual([[expect.stringMatching(`question ${bad?.id}: .*${cause}`)]]);
});
