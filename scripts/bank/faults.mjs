/** `subject` is what to go and fix: a question id, a topic id or "bank". */
export const fault = (subject, cause) => `${subject}: ${cause}`;

/** Makes a check of a bank from a function that lists what is wrong with one question. */
export const eachQuestion = (causesOf) => (bank) =>
  bank.questions.flatMap((question) =>
    causesOf(question).map((cause) => fault(question.id, cause)),
  );

export const quoted = (texts) => texts.map((text) => `"${text}"`).join(', ');

export const percent = (share) => `${Number((share * 100).toFixed(1))}%`;

/** A problem with the command or its files, which needs a message and no stack trace. */
export class InputError extends Error {}
