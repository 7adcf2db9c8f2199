import { readFileSync } from 'node:fs';
import { z } from 'zod/v3';
import { InputError } from './faults.mjs';
import { TOPIC_IDS } from './forms.mjs';

const text = z.string().trim().min(1);

const bankShape = z.object({
  topics: z.array(
    z.object({
      id: text,
      title: text,
      order: z.number().int().min(1).max(TOPIC_IDS.length),
      freeInLite: z.boolean(),
      instructions: text,
    }),
  ),
  questions: z.array(
    z.object({
      id: z.string(),
      topicId: z.string(),
      prompt: z.string(),
      options: z.array(z.string()),
      correctIndex: z.number().int(),
      // Its absence is reported with the other faults in explanations.
      explanation: z.string().nullish(),
      words: z.array(z.string()),
    }),
  ),
});

export function readJson(file) {
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch (error) {
    const problem = error instanceof SyntaxError ? 'is not valid JSON' : 'cannot be read';
    throw new InputError(`${file} ${problem}: ${error.message}`);
  }
}

function describeIssue(data, { path, message }) {
  const [list, index, ...field] = path;
  const id = data?.[list]?.[index]?.id;
  const place = id ? `${id} ${field.join('.')}` : path.join('.');
  return `  ${place || 'top level'}: ${message}`;
}

/** Returns a bank whose fields have the types that the checks rely on. */
export function readBank(file) {
  const data = readJson(file);
  const { error } = bankShape.safeParse(data);
  if (!error) return data;
  const issues = error.issues.map((issue) => describeIssue(data, issue));
  throw new InputError([`${file} is not a question bank:`, ...issues].join('\n'));
}
