// An .mjs file, so that the bank's checks can import it in Node as well.
import { z } from 'zod/v3';
import { FORMS } from './forms.mjs';

const text = z.string().min(1);

export const questionShape = z.object({
  id: text,
  topicId: text,
  form: z.enum(Object.keys(FORMS)),
  prompt: text,
  options: z.array(text).min(2).max(5),
  correctIndex: z.number().int().min(0),
  keyWord: text,
  explanation: text.nullable(),
  words: z.array(text),
});

export const topicShape = z.object({
  id: text,
  title: text,
  order: z.number().int().min(1).max(9),
  freeInLite: z.boolean(),
  instructions: text,
  summary: text,
  tip: text,
  example: questionShape,
});

export const glossaryEntryShape = z.object({
  partOfSpeech: text,
  meaning: text,
  example: text.optional(),
});
