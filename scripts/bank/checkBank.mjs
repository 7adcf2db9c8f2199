import { checkExplanations } from './explanations.mjs';
import { percent } from './faults.mjs';
import { checkFormTables, checkLessons } from './formTables.mjs';
import { checkPrefixGiveAways, checkSpellingGiveAways } from './giveAways.mjs';
import { checkGlossaryEntries, checkOwnDefinitions, checkWordsAreDefined } from './glossary.mjs';
import { bestTricks, checkGuessing } from './guessing.mjs';
import { checkKeyWords, checkKeyWordsDiffer } from './keyWords.mjs';
import { checkLayouts } from './layouts.mjs';
import { checkLevelCounts, checkLevels, checkWorkedExamples, countLevels } from './levels.mjs';
import { checkMeanings } from './meanings.mjs';
import { checkOptions } from './options.mjs';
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

const CHECKS = [
  checkTopics,
  checkIds,
  checkDuplicates,
  checkOptions,
  checkPositions,
  checkWordLists,
  checkKeyWords,
  checkKeyWordsDiffer,
  checkLevels,
  checkLevelCounts,
  checkWorkedExamples,
  checkLessons,
  checkSolutions,
  checkMeanings,
  checkSpellingGiveAways,
  checkPrefixGiveAways,
  checkGuessing,
  checkExplanations,
  checkDictionary,
  checkProfanity,
  checkVocabularySize,
  checkCommonWords,
  checkWordsAreDefined,
  checkGlossaryEntries,
  checkOwnDefinitions,
];

/** CHECKS would crash on a form with a missing row or a misshapen question, so those come first. */
export function findFaults(bank, standard) {
  for (const checks of [[checkFormTables], [checkLayouts], CHECKS]) {
    const faults = checks.flatMap((check) => check(bank, standard));
    if (faults.length) return faults;
  }
  return [];
}

export function describeFigures(bank) {
  const { solved, computable } = countSolved(bank);
  return [
    `Questions: ${bank.questions.length}`,
    `Retired questions: ${bank.retired.length}`,
    `Glossary entries: ${Object.keys(bank.glossary).length}`,
    `Distinct base forms: ${countBaseForms(bank)}`,
    `Common words: ${percent(commonShare(bank))}`,
    `Solved independently: ${solved} of ${computable}`,
    'Best trick:',
    ...bestTricks(bank).map(
      ({ topicId, name, score }) => `  ${topicId}: ${percent(score)} (${name})`,
    ),
    'Warm-up, typical and stretch questions:',
    ...countLevels(bank).map(
      ({ topicId, warmUps, typical, stretch }) =>
        `  ${topicId}: ${warmUps}, ${typical}, ${stretch}`,
    ),
  ];
}
