import { fault, percent } from './faults.mjs';
import { POSITIONS } from './positions.mjs';
import { questionsByTopic, wordsIn } from './questions.mjs';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function recurrence(option, _, options) {
  const words = wordsIn(option);
  return options.flatMap(wordsIn).filter((word) => words.includes(word)).length;
}

/** A guesser rates each option without understanding it, and picks the highest. */
const STRATEGIES = [
  ...POSITIONS.map((position) => ({
    name: `position ${position + 1}`,
    rate: (_, index) => Number(index === position),
  })),
  { name: 'the longest option', rate: (option) => option.length },
  { name: 'the shortest option', rate: (option) => -option.length },
  { name: 'the option whose words recur most', rate: recurrence },
];

/** Options that tie share the mark. */
function chanceOfMark({ options, correctIndex }, rate) {
  const ratings = options.map(rate);
  const highest = Math.max(...ratings);
  if (ratings[correctIndex] < highest) return 0;
  return 1 / ratings.filter((rating) => rating === highest).length;
}

function scoreStrategies(questions) {
  return STRATEGIES.map(({ name, rate }) => {
    const marks = sum(questions.map((question) => chanceOfMark(question, rate)));
    // Rounded, so that adding fifths and thirds cannot tip a score over the limit.
    return { name, score: Number((marks / questions.length).toFixed(6)) };
  });
}

export const bestStrategies = (bank) =>
  questionsByTopic(bank).map(([topicId, questions]) => ({
    topicId,
    ...scoreStrategies(questions).sort((a, b) => b.score - a.score)[0],
  }));

export const checkGuessing = (bank, { maxGuessingScore }) =>
  questionsByTopic(bank).flatMap(([topicId, questions]) =>
    scoreStrategies(questions)
      .filter(({ score }) => score > maxGuessingScore)
      .map(({ name, score }) =>
        fault(
          topicId,
          `always picking ${name} scores ${percent(score)}, over ${percent(maxGuessingScore)}`,
        ),
      ),
  );
