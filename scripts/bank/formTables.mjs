// Several tables have a row for each form. A form with no row would skip a check or crash a screen.
import { FORMS } from '../../rules/forms.mjs';
import { lessonFor } from '../../rules/lesson.mjs';
import { causeIf, fault, faultsAmong } from './faults.mjs';
import { LAYOUTS } from './layouts.mjs';
import { LEVEL_RULES } from './levels.mjs';
import { RIVALS } from './meanings.mjs';
import { OPTION_RULES } from './options.mjs';
import { questionsAndExamples } from './questions.mjs';
import { SOLVERS } from './solvers.mjs';
import { TRICKS } from './tricks.mjs';

const formFault = (form, cause) => fault(`form "${form}"`, cause);

const missingRows = (form) => [
  ...causeIf(
    !Object.values(LAYOUTS).some((layouts) => form in layouts),
    'has no layout in scripts/bank/layouts.mjs',
  ),
  ...causeIf(!(form in OPTION_RULES), 'has no option rules in scripts/bank/options.mjs'),
  ...causeIf(
    !(form in SOLVERS || form in RIVALS),
    'has no solver in scripts/bank/solvers.mjs, and no meaning check in scripts/bank/meanings.mjs',
  ),
  ...causeIf(!(form in TRICKS), 'has no list of tricks in scripts/bank/tricks.mjs'),
  ...causeIf(
    FORMS[form].isPuzzle && !(form in LEVEL_RULES),
    'is a puzzle, but has no level rule in scripts/bank/levels.mjs',
  ),
];

export const checkFormTables = () =>
  Object.keys(FORMS).flatMap((form) => missingRows(form).map((cause) => formFault(form, cause)));

function lessonCauses(question) {
  try {
    lessonFor(question, null);
    return [];
  } catch (error) {
    return [`rules/lesson.mjs has no working lesson for "${question.form}": ${error.message}`];
  }
}

/** The table of lessons is the app's own, so it is tried by making each question's Review page. */
export function checkLessons(bank) {
  const questions = [...questionsAndExamples(bank), ...bank.retired];
  return [
    ...faultsAmong(questions, lessonCauses),
    ...Object.keys(FORMS)
      .filter((form) => !questions.some((question) => question.form === form))
      .map((form) => formFault(form, 'has no question, so its lesson cannot be tried')),
  ];
}
