// Results saved on a phone refer to a question by id, so an id must keep its options and answer.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { eachQuestion, InputError } from './faults.mjs';
import { readJson } from './readBank.mjs';

const fingerprintOf = ({ options, correctIndex }) =>
  createHash('sha256')
    .update(JSON.stringify([options, correctIndex]))
    .digest('hex')
    .slice(0, 10);

export function readReleased(file) {
  const released = readJson(file);
  if (released?.constructor !== Object) {
    throw new InputError(`${file} should be an object that maps ids to fingerprints`);
  }
  return released;
}

export function writeReleased(file, released) {
  writeFileSync(file, `${JSON.stringify(released, null, 2)}\n`);
}

/** Existing entries win, and those of removed questions stay so that their ids are not reused. */
export function withNewIds(released, { questions }) {
  const current = questions.map((question) => [question.id, fingerprintOf(question)]);
  const merged = { ...Object.fromEntries(current), ...released };
  return Object.fromEntries(Object.entries(merged).sort());
}

export const checkReleased = (bank, released) =>
  eachQuestion((question) => {
    const recorded = released[question.id];
    if (!recorded) return ['is not recorded yet: run "npm run check:bank -- --record"'];
    if (recorded === fingerprintOf(question)) return [];
    return ['its options or answer changed after release: undo that, or give it a new id'];
  })(bank);
