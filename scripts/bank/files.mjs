import { readFileSync, writeFileSync } from 'node:fs';
import { evaluate, parse } from '@humanwhocodes/momoa';
import stripBom from 'strip-bom';
import { z } from 'zod/v3';
import {
  glossaryEntryShape,
  questionShape,
  retiredQuestionShape,
  topicShape,
} from '../../rules/bankShape.mjs';
import { InputError } from './faults.mjs';

const bankShape = z.object({ topics: z.array(topicShape), questions: z.array(questionShape) });

function readJson(file) {
  try {
    return evaluate(parse(stripBom(readFileSync(file, 'utf8'))));
  } catch (error) {
    throw new InputError(`${file} cannot be read: ${error.message}`);
  }
}

/** Names a list's item by its id, which is easier to search for than its index. */
function placeOf(data, path) {
  let value = data;
  const steps = path.map((step) => {
    value = value?.[step];
    return typeof step === 'number' ? (value?.id ?? step) : step;
  });
  return steps.join('.') || 'top level';
}

function read(file, shape) {
  const data = readJson(file);
  const { error } = shape.safeParse(data);
  if (!error) return data;
  const issues = error.issues.map(({ path, message }) => `  ${placeOf(data, path)}: ${message}`);
  throw new InputError([`${file} has the wrong shape:`, ...issues].join('\n'));
}

/** Reads the three files as one object. A file of the wrong shape is an InputError. */
export const readBank = (files) => ({
  ...read(files.bank, bankShape),
  glossary: read(files.glossary, z.record(glossaryEntryShape)),
  retired: read(files.retired, z.array(retiredQuestionShape)),
});

export const readReleased = (file) => read(file, z.record(z.string()));

export function writeReleased(file, released) {
  writeFileSync(file, `${JSON.stringify(released, null, 2)}\n`);
}
