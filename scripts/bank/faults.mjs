import { questionsAndExamples } from './questions.mjs';

/** `subject` is what to go and fix: a question id, a topic id, a glossary word or "bank". */
export const fault = (subject, cause) => `${subject}: ${cause}`;

/** `causesOf` lists what is wrong with one question or topic. */
export const faultsAmong = (items, causesOf) =>
  items.flatMap((item) => causesOf(item).map((cause) => fault(item.id, cause)));

/** Makes a check of a bank, worked examples included, from a check of one question. */
export const eachQuestion = (causesOf) => (bank) =>
  faultsAmong(questionsAndExamples(bank), causesOf);

export const causeIf = (isFaulty, cause) => (isFaulty ? [cause] : []);

/** Each item whose key was seen before, as [item, the earlier item]. */
export function repeats(items, keyOf = String) {
  const keys = items.map(keyOf);
  return items.flatMap((item, index) => {
    const firstIndex = keys.indexOf(keys[index]);
    return firstIndex < index ? [[item, items[firstIndex]]] : [];
  });
}

export const quoted = (texts) => texts.map((text) => `"${text}"`).join(', ');

export const percent = (share) => `${Number((share * 100).toFixed(1))}%`;

/** A problem with the command or its files, which needs a message and no stack trace. */
export class InputError extends Error {}
