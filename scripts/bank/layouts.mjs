import { ORDINALS } from '../../rules/forms.mjs';
import { causeIf, faultsAmong, quoted } from './faults.mjs';
import { questionsAndExamples } from './questions.mjs';
import { OPTIONS_PER_QUESTION } from './standard.mjs';

const WORD = '<word>';
const PAIR = '<word> – <word>';
const TWO = '<word>, <word>';
const THREE = '<word>, <word>, <word>';

/** The topics, and the forms of each. Text must match its template, which a fault also quotes. */
export const LAYOUTS = {
  'alphabetical-order': {
    order: { prompt: 'Which word comes <place>?', option: WORD },
    'order-reversed': { prompt: 'In reverse order, which word comes <place>?', option: WORD },
    'order-backwards': {
      prompt: 'If each were spelt backwards, which would come <place>?',
      option: WORD,
    },
  },
  'anagram-pairs': {
    anagram: { prompt: 'Which pair uses exactly the same letters?', option: PAIR },
  },
  'antonym-pairs': { 'opposite-pair': { prompt: `(${THREE}) (${THREE})`, option: PAIR } },
  antonyms: { opposite: { prompt: WORD, option: WORD } },
  'combined-words': { join: { prompt: `(${THREE}) (${THREE})`, option: '<word> + <word>' } },
  'spelling-errors': { spelling: { prompt: 'Which word is spelt wrongly?', option: WORD } },
  'synonym-sets': {
    'same-set': { prompt: THREE, option: WORD },
    'two-senses': { prompt: `(${TWO}) (${TWO})`, option: WORD },
  },
  synonyms: { same: { prompt: WORD, option: WORD } },
  'odd-word-out': { 'odd-one-out': { prompt: 'Which word is the odd one out?', option: WORD } },
};

export const TOPIC_IDS = Object.keys(LAYOUTS);

function mismatches(part, texts, template) {
  const pattern = template
    .replace(/[()+?]/g, '\\$&')
    .replaceAll('<word>', '[a-z]+')
    .replaceAll('<place>', `(${ORDINALS.join('|')})`);
  const strays = texts.filter((text) => !new RegExp(`^${pattern}$`).test(text));
  return causeIf(strays.length, `the ${part} ${quoted(strays)} should look like "${template}"`);
}

function layoutCauses({ topicId, form, prompt, options, correctIndex }) {
  if (!TOPIC_IDS.includes(topicId))
    return [`"${topicId}" is not a topic in scripts/bank/layouts.mjs`];
  const layout = LAYOUTS[topicId][form];
  if (!layout) return [`"${form}" is not a form of ${topicId}`];
  if (options.length !== OPTIONS_PER_QUESTION) {
    return [`has ${options.length} options, not ${OPTIONS_PER_QUESTION}`];
  }
  if (!(correctIndex in options)) return [`correctIndex ${correctIndex} points to no option`];
  return [
    ...mismatches('prompt', [prompt], layout.prompt),
    ...mismatches('option', options, layout.option),
  ];
}

/** Retired questions are included, because Review still draws them by their form. */
export const checkLayouts = (bank) =>
  faultsAmong([...questionsAndExamples(bank), ...bank.retired], layoutCauses);
