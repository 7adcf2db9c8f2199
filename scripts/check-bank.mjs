// Checks the question bank. See docs/question-bank.md.
import { fileURLToPath } from 'node:url';
import { runCommand } from './bank/command.mjs';
import { STANDARD } from './bank/standard.mjs';

const besideThisFile = (path) => fileURLToPath(new URL(path, import.meta.url));

const { passed, lines } = runCommand(process.argv.slice(2), {
  files: {
    bank: besideThisFile('../assets/questionBank.json'),
    glossary: besideThisFile('../assets/glossary.json'),
    retired: besideThisFile('../assets/retiredQuestions.json'),
    released: besideThisFile('bank/released.json'),
  },
  standard: STANDARD,
});

console.log(lines.join('\n'));
process.exitCode = passed ? 0 : 1;
