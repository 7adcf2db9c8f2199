// Checks the question bank. See docs/question-bank.md.
import { fileURLToPath } from 'node:url';
import { runCommand } from './bank/command.mjs';
import { STANDARD } from './bank/standard.mjs';

const besideThisFile = (path) => fileURLToPath(new URL(path, import.meta.url));

const { passed, lines } = runCommand(process.argv.slice(2), {
  appBankFile: besideThisFile('../assets/questionBank.json'),
  releasedFile: besideThisFile('bank/released.json'),
  standard: STANDARD,
});

console.log(lines.join('\n'));
process.exitCode = passed ? 0 : 1;
