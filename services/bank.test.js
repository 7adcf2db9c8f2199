import bundled from '../assets/questionBank.json';
import { loadBank } from './bank';

let warn;
beforeEach(() => (warn = jest.spyOn(console, 'warn').mockImplementation(() => {})));
afterEach(() => warn.mockRestore());

test('the bundled bank loads whole: nine topics of 40, three of them free', () => {
  const { topics } = loadBank();
  expect(warn).not.toHaveBeenCalled();
  expect(topics.map(({ questions }) => questions.length)).toEqual(Array(9).fill(40));
  expect(topics.filter((topic) => topic.freeInLite).map(({ id }) => id)).toEqual([
    'alphabetical-order',
    'antonyms',
    'synonyms',
  ]);
});

const [first, second, third] = bundled.questions;
const [firstTopic, ...otherTopics] = bundled.topics;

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
  const { topics } = loadBank({ topics: [firstTopic], questions: [first, bad, third] });
  expect(topics.flatMap(({ questions }) => questions)).toEqual([first, third]);
  expect(warn.mock.calls).toEqual([[expect.stringMatching(`question ${bad?.id}: .*${cause}`)]]);
});

const idsOf = (items) => items.map(({ id }) => id);
const withFirstTopic = (topic) => loadBank({ ...bundled, topics: [topic, ...otherTopics] });

test.each([null, { ...firstTopic, title: '' }, { ...firstTopic, examples: 'none' }])(
  'a bad topic is dropped and logged, and the rest play (%#)',
  (bad) => {
    const { topics, questionsById } = withFirstTopic(bad);
    expect(idsOf(topics)).toEqual(idsOf(otherTopics));
    expect(questionsById.has(first.id)).toBe(false);
    expect(warn).toHaveBeenCalledWith(expect.stringMatching(`Dropped topic ${bad?.id}`));
  },
);

test('a bad example is dropped and logged, and its topic stays', () => {
  const bad = { ...firstTopic.examples[0], id: 'bad', correctIndex: 9 };
  const { topics } = withFirstTopic({ ...firstTopic, examples: [bad, ...firstTopic.examples] });
  expect(topics[0].examples).toEqual(firstTopic.examples);
  expect(warn.mock.calls).toEqual([[expect.stringMatching('example bad: correctIndex')]]);
});

test('a topic with no valid question is dropped and logged', () => {
  const spoil = (each) => (each.topicId === firstTopic.id ? { ...each, prompt: '' } : each);
  const { topics } = loadBank({ ...bundled, questions: bundled.questions.map(spoil) });
  expect(idsOf(topics)).toEqual(idsOf(otherTopics));
  expect(warn).toHaveBeenLastCalledWith(expect.stringMatching('it has no valid question'));
});

test('a topic can be added by the bank alone', () => {
  const added = { ...firstTopic, id: 'added', order: bundled.topics.length + 1, examples: [] };
  const { topics } = loadBank({
    topics: [added, ...bundled.topics],
    questions: [...bundled.questions, { ...first, id: 'qnew1', topicId: 'added' }],
  });
  expect(topics.at(-1)).toMatchObject({ id: 'added', questions: [{ id: 'qnew1' }] });
});
