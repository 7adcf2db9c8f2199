import { fault, percent } from './faults.mjs';
import { questionsByTopic } from './questions.mjs';
import { TRICKS } from './tricks.mjs';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Options that tie share the mark. A trick that does not suit the form is a blind guess. */
function chanceOfMark(question, trick) {
  if (!TRICKS[question.form].includes(trick)) return 1 / question.options.length;
  const ratings = question.options.map((option) => Number(trick.rate(option, question)));
  const highest = Math.max(...ratings);
  if (ratings[question.correctIndex] < highest) return 0;
  return 1 / ratings.filter((rating) => rating === highest).length;
}

function scoreTricks(questions) {
  const tricks = new Set(questions.flatMap(({ form }) => TRICKS[form]));
  return [...tricks].map((trick) => {
    const marks = sum(questions.map((question) => chanceOfMark(question, trick)));
    // Rounded, so that adding fifths and thirds cannot tip a score over the limit.
    return { name: trick.name, score: Number((marks / questions.length).toFixed(6)) };
  });
}

export const bestTricks = (bank) =>
  questionsByTopic(bank).map(([topicId, questions]) => ({
    topicId,
    ...scoreTricks(questions).sort((a, b) => b.score - a.score)[0],
  }));

export const checkGuessing = (bank, { maxGuessingScore }) =>
  questionsByTopic(bank).flatMap(([topicId, questions]) =>
    scoreTricks(questions)
      .filter(({ score }) => score > maxGuessingScore)
      .map(({ name, score }) =>
        fault(
          topicId,
          `always picking ${name} scores ${percent(score)}, over ${percent(maxGuessingScore)}`,
        ),
      ),
  );
