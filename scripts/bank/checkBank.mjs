import { checkExplanations } from './explanations.mjs';
import { percent } from './faults.mjs';
import { checkPrefixGiveAways, checkSpellingGiveAways } from './giveAways.mjs';
import { checkGlossaryEntries, checkWordsAreDefined } from './glossary.mjs';
import { bestTricks, checkGuessing } from './guessing.mjs';
import { checkKeyWords, checkKeyWordsDiffer } from './keyWords.mjs';
import { checkLayouts } from './layouts.mjs';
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
];

/** The other checks take questions apart, so they wait until every one is laid out properly. */
export function findFaults(bank, standard) {
  const layoutFaults = checkLayouts(bank);
  return layoutFaults.length ? layoutFaults : CHECKS.flatMap((check) => check(bank, standard));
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
  ];
}
