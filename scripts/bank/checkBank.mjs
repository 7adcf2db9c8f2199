import { checkExplanations } from './explanations.mjs';
import { percent } from './faults.mjs';
import { checkForms, isWellFormed } from './forms.mjs';
import { bestStrategies, checkGuessing } from './guessing.mjs';
import { checkMeanings } from './meanings.mjs';
import { checkPositions } from './positions.mjs';
import { checkSolutions, countSolved } from './solvers.mjs';
import { checkDuplicates, checkIds, checkTopics } from './structure.mjs';
import {
  checkCommonWords,
  checkDictionary,
  checkProfanity,
  checkVocabularySize,
  commonShare,
  countBaseForms,
} from './vocabulary.mjs';
import { checkWordLists } from './wordLists.mjs';

const CHECKS_OF_EVERY_QUESTION = [
  checkTopics,
  checkIds,
  checkForms,
  checkDuplicates,
  checkPositions,
  checkVocabularySize,
];

const CHECKS_OF_WELL_FORMED_QUESTIONS = [
  checkWordLists,
  checkSolutions,
  checkMeanings,
  checkDictionary,
  checkProfanity,
  checkExplanations,
  checkCommonWords,
  checkGuessing,
];

export function findFaults(bank, standard) {
  const wellFormed = { ...bank, questions: bank.questions.filter(isWellFormed) };
  return [
    ...CHECKS_OF_EVERY_QUESTION.flatMap((check) => check(bank, standard)),
    ...CHECKS_OF_WELL_FORMED_QUESTIONS.flatMap((check) => check(wellFormed, standard)),
  ];
}

export function describeFigures(bank) {
  const { solved, computable } = countSolved(bank);
  return [
    `Questions: ${bank.questions.length}`,
    `Distinct base forms: ${countBaseForms(bank)}`,
    `Common words: ${percent(commonShare(bank))}`,
    `Solved independently: ${solved} of ${computable}`,
    'Best guessing strategy:',
    ...bestStrategies(bank).map(
      ({ topicId, name, score }) => `  ${topicId}: ${percent(score)} (${name})`,
    ),
  ];
}
