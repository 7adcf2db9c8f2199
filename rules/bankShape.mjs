import { z } from 'zod/v3';
import { FORMS } from './forms.mjs';

const text = z.string().min(1);

// The bank has thousands of options and words, and a zod check on each would slow the launch.
// So each list gets one check.
const isText = (value) => typeof value === 'string' && value !== '';
const texts = (fewest, most, message) =>
  z.custom(
    (list) => list?.length >= fewest && list.length <= most && list.every?.(isText),
    message,
  );

export const questionShape = z.object({
  id: text,
  topicId: text,
  form: z.enum(Object.keys(FORMS)),
  level: z.number().int().min(1).max(3),
  prompt: text,
  options: texts(2, 5, 'Expected a list of 2 to 5 texts'),
  correctIndex: z.number().int().min(0),
  keyWord: text,
  keyWordExample: text.optional(),
  explanation: text.nullable(),
  words: texts(0, Infinity, 'Expected a list of texts'),
});

/** The glossary follows the live questions, so a retired one carries its key word's meaning. */
export const retiredQuestionShape = questionShape
  .omit({ level: true, keyWordExample: true })
  .extend({ keyWordMeaning: text });

export const topicShape = z.object({
  id: text,
  title: text,
  order: z.number().int().min(1),
  freeInLite: z.boolean(),
  instructions: text,
  summary: text,
  tip: text,
  guideSeconds: z.number().positive(),
  examples: z.array(questionShape),
});

export const glossaryEntryShape = z.object({
  partOfSpeech: text,
  meaning: text,
  example: text.optional(),
});
