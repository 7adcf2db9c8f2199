import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFaults } from './checkBank.mjs';
import { SAMPLE_STANDARD } from './sampleBank.mjs';

/** These helpers run every check, so a check that was never added to the full run fails its tests. */
export function testFinds(name, bank, expectedFault, standard = {}) {
  test(`finds ${name}`, () => {
    const faults = findFaults(bank, { ...SAMPLE_STANDARD, ...standard });
    assert.ok(
      faults.includes(expectedFault),
      `Expected\n  ${expectedFault}\nbut found\n  ${faults.join('\n  ') || 'no fault'}`,
    );
  });
}

export function testAccepts(name, bank, standard = {}) {
  test(`accepts ${name}`, () => {
    assert.deepEqual(findFaults(bank, { ...SAMPLE_STANDARD, ...standard }), []);
  });
}
