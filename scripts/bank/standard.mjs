export const OPTIONS_PER_QUESTION = 5;

/** The figures that a whole bank must meet. Tests pass smaller ones. */
export const STANDARD = {
  questionsPerTopic: 40,
  baseFormsToExceed: 2000,
  minCommonShare: 0.95,
  maxGuessingScore: 0.35,
};
