export function outcomeOf({ chosenIndex, isCorrect }) {
  if (chosenIndex === null) return 'skipped';
  return isCorrect ? 'correct' : 'incorrect';
}

export function summarise(answers) {
  const summary = { correct: 0, incorrect: 0, skipped: 0, total: answers.length, timeMs: 0 };
  for (const answer of answers) {
    summary[outcomeOf(answer)] += 1;
    summary.timeMs += answer.timeMs;
  }
  return summary;
}

/** The score is counted from the answers. Only a mock whose answers were lost has one stored. */
export function mockResultOf({ id, finishedAt, answers, score }) {
  return { id, takenAt: finishedAt, score: score ?? summarise(answers).correct };
}
