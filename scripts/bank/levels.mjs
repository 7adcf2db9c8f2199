import { answerOf, wordsIn } from '../../rules/forms.mjs';
import { unmatchedPositions } from '../../rules/letters.mjs';
import { causeIf, eachQuestion, fault } from './faults.mjs';
import { questionsByTopic, wrongOptionsOf } from './questions.mjs';

const WARM_UP = 1;
const TYPICAL = 2;
const STRETCH = 3;

/** Whether the first `count` letters are enough to place the answer among the other words. */
const isPlacedBy = (count, question) =>
  wrongOptionsOf(question).every(
    (option) => option.slice(0, count) !== answerOf(question).slice(0, count),
  );

const typicalOrStretchOrder = (question) => (isPlacedBy(9, question) ? TYPICAL : STRETCH);

function anagramLevel(question) {
  const { length } = wordsIn(answerOf(question))[0];
  const isTwoLettersOut = (option) => unmatchedPositions(...wordsIn(option)).length >= 2;
  if (length >= 9) return STRETCH;
  return length <= 6 && question.options.some(isTwoLettersOut) ? WARM_UP : TYPICAL;
}

/** A puzzle's level follows from its letters. Any other form's is the writer's judgement. */
export const LEVEL_RULES = {
  order: (question) => (isPlacedBy(4, question) ? WARM_UP : typicalOrStretchOrder(question)),
  'order-reversed': typicalOrStretchOrder,
  // Every worked example has level 2, so this form's one does too, although its questions have 3.
  'order-backwards': ({ id }) => (id === 'example-order-backwards' ? TYPICAL : STRETCH),
  anagram: anagramLevel,
};

export const checkLevels = eachQuestion((question) => {
  const level = LEVEL_RULES[question.form]?.(question) ?? question.level;
  return causeIf(
    level !== question.level,
    `has level ${question.level}, but its letters make it level ${level}`,
  );
});

/** Each topic's counts, as { topicId, warmUps, typical, stretch }. */
export const countLevels = (bank) =>
  questionsByTopic(bank).map(([topicId, questions]) => {
    const count = (wanted) => questions.filter(({ level }) => level === wanted).length;
    return { topicId, warmUps: count(WARM_UP), typical: count(TYPICAL), stretch: count(STRETCH) };
  });

export const checkLevelCounts = (bank, { minWarmUps, maxStretch }) =>
  countLevels(bank).flatMap(({ topicId, warmUps, stretch }) =>
    [
      ...causeIf(warmUps < minWarmUps, `has ${warmUps} warm-ups, under ${minWarmUps}`),
      ...causeIf(stretch > maxStretch, `has ${stretch} stretch questions, over ${maxStretch}`),
    ].map((cause) => fault(topicId, cause)),
  );

/** An example that is easier than the questions would mislead a child, and a parent who is buying. */
export const checkWorkedExamples = ({ topics, questions }) =>
  topics.flatMap(({ id, examples }) => {
    const forms = new Set(
      questions.filter(({ topicId }) => topicId === id).map(({ form }) => form),
    );
    return [...forms]
      .filter((form) => !examples.some((each) => each.form === form && each.level === TYPICAL))
      .map((form) =>
        fault(id, `needs a worked example of level ${TYPICAL} for the form "${form}"`),
      );
  });
