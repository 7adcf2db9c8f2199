export const OPTIONS_PER_QUESTION = 5;

export const POSITIONS = [...Array(OPTIONS_PER_QUESTION).keys()];

/** The most characters that each text may have. */
export const MAX_LENGTH = {
  instruction: 110,
  summary: 24,
  tip: 170,
  explanation: 180,
  meaning: 70,
  example: 75,
};

/** The figures that a whole bank must meet. Tests pass smaller ones. */
export const STANDARD = {
  questionsPerTopic: 40,
  minWarmUps: 12,
  maxStretch: 13,
  baseFormsToExceed: 2000,
  minCommonShare: 0.95,
  maxGuessingScore: 0.35,
};
