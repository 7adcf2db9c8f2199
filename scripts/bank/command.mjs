import { resolve } from 'node:path';
import { describeFigures, findFaults } from './checkBank.mjs';
import { InputError } from './faults.mjs';
import { readBank, readReleased, writeReleased } from './files.mjs';
import { checkReleased, withNewIds } from './released.mjs';

const USAGE = 'Usage: node scripts/check-bank.mjs [--record] [bank.json]';

function parseArguments(args, appBankFile) {
  const [file = appBankFile, ...extra] = args.filter((arg) => arg !== '--record');
  if (extra.length || file.startsWith('-')) throw new InputError(USAGE);
  const isAppBank = resolve(file) === appBankFile;
  const record = args.includes('--record');
  if (record && !isAppBank) throw new InputError(`--record applies only to ${appBankFile}`);
  return { file, isAppBank, record };
}

function check(args, { files, standard }) {
  const { file, isAppBank, record } = parseArguments(args, files.bank);
  const bank = readBank({ ...files, bank: file });
  const faults = findFaults(bank, standard);
  const notes = [];

  if (isAppBank) {
    const before = readReleased(files.released);
    const released = record ? withNewIds(before, bank) : before;
    faults.push(...checkReleased(bank, released));
    // A recorded question can never change, so nothing is recorded while there are faults to mend.
    if (record && faults.length === 0) {
      writeReleased(files.released, released);
      notes.push(`New ids recorded: ${Object.keys(released).length - Object.keys(before).length}`);
    }
  }

  if (faults.length === 0) return { passed: true, lines: [...describeFigures(bank), ...notes] };
  const summary = `Faults: ${faults.length}${record ? '. Nothing was recorded.' : ''}`;
  return { passed: false, lines: [...faults, summary] };
}

/** Returns whether the bank passed, and the lines to print. */
export function runCommand(args, settings) {
  try {
    return check(args, settings);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { passed: false, lines: [error.message] };
  }
}
