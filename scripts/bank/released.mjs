// Results saved on a phone refer to a question by id, so an id must keep its options and answer.
import { createHash } from 'node:crypto';
import { causeIf, fault, faultsAmong } from './faults.mjs';

const fingerprintOf = ({ options, correctIndex }) =>
  createHash('sha256')
    .update(JSON.stringify([options, correctIndex]))
    .digest('hex')
    .slice(0, 10);

/** An id that is already recorded keeps its fingerprint, so recording cannot hide a change. */
export function withNewIds(released, { questions, retired }) {
  const current = [...questions, ...retired].map((each) => [each.id, fingerprintOf(each)]);
  const merged = { ...Object.fromEntries(current), ...released };
  return Object.fromEntries(Object.entries(merged).sort());
}

function recordCauses(question, recorded) {
  if (!recorded) return ['is not recorded yet: run "npm run check:bank -- --record"'];
  return causeIf(
    recorded !== fingerprintOf(question),
    'its options or answer changed after release: undo that, and give the new version a new id',
  );
}

export function checkReleased({ questions, retired }, released) {
  const reviewable = [...questions, ...retired];
  const lostIds = Object.keys(released).filter((id) => !reviewable.some((each) => each.id === id));
  return [
    ...faultsAmong(reviewable, (question) => recordCauses(question, released[question.id])),
    ...lostIds.map((id) => fault(id, 'was released, so it must be in the bank or retired')),
  ];
}
