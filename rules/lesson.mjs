import { answerOf, FORMS, optionsInOrder, ORDINALS, promptGroups, wordsIn } from './forms.mjs';
import { decidingPositions, mendedPositions, unmatchedPositions } from './letters.mjs';
import {
  lightLetters,
  looseLetters,
  marked,
  markExplanation,
  markInstructions,
  markQuestion,
} from './marks.mjs';

// The names of these letters begin with a vowel sound: "an f", but "a u".
const LETTERS_AFTER_AN = 'aefhilmnorsx';

export const isStretch = ({ level }) => level === 3;

function orderLesson(question) {
  const words = optionsInOrder(question);
  const asRead = words.map(FORMS[question.form].read);
  const rows = decidingPositions(asRead).map((positions, index) => ({
    word: words[index],
    letters: lightLetters(asRead[index], positions),
    isRespelt: asRead[index] !== words[index],
    isAnswer: words[index] === answerOf(question),
  }));
  const showWrong = (option) => ({ note: [`This comes ${ORDINALS[words.indexOf(option)]}.`] });
  return { picture: { rows }, showWrong, meaningsFollowWhy: true };
}

/** Names the first letter of `word` that `other` cannot match: "Only tricycle has a second c." */
function spareLetterNote(word, other) {
  const letter = word[unmatchedPositions(word, other)[0]];
  const matched = [...other].filter((each) => each === letter).length;
  const article = LETTERS_AFTER_AN.includes(letter) ? 'an' : 'a';
  const which = matched > 0 ? `a ${ORDINALS[matched]}` : article;
  return [`Only ${word} has ${which} `, looseLetters(letter), '.'];
}

function showWrongAnagram(option) {
  const [first, second] = wordsIn(option);
  const lit = (word, other) => lightLetters(word, unmatchedPositions(word, other));
  return {
    text: [...lit(first, second), ' – ', ...lit(second, first)],
    note: spareLetterNote(first, second),
  };
}

function anagramLesson(question) {
  const tiles = wordsIn(answerOf(question)).map((word) => ({ word, lit: [] }));
  return { picture: { tiles }, showWrong: showWrongAnagram, meaningsFollowWhy: true };
}

function joinLesson(question) {
  const parts = wordsIn(answerOf(question));
  const [first, second] = parts;
  const lit = [...second].map((_, position) => first.length + position);
  const lines = promptGroups(question).map((group) =>
    group.flatMap((word, index) => [
      index > 0 ? ', ' : '',
      parts.includes(word) ? marked('lit', word) : word,
    ]),
  );
  const showWrong = (option) => ({
    note: [`${option} makes no word: `, marked('struck', wordsIn(option).join(''))],
  });
  return {
    asks: 'JOIN two words to make one.',
    picture: { lines, tiles: [{ word: first + second, lit }] },
    showWrong,
    meaningsFollowWhy: true,
  };
}

function spellingLesson(question) {
  const { keyWord } = question;
  const misspelling = answerOf(question);
  const tiles = [{ word: keyWord, lit: mendedPositions(misspelling, keyWord) }];
  return {
    picture: { misspelling, tiles, defines: keyWord },
    showRight: () => ({
      text: [keyWord],
      note: ['It was misspelt as ', marked('struck', misspelling), '.'],
      words: [keyWord],
    }),
    showWrong: () => ({ note: ['Spelt correctly.'] }),
  };
}

const headwordLesson =
  (asks) =>
  ({ prompt }) => ({ asks, picture: { headword: prompt, defines: prompt } });

const groupsLesson = (asks) => (question) => ({
  asks,
  picture: { groups: promptGroups(question) },
});

function oddOneOutLesson(question) {
  const odd = answerOf(question);
  return {
    picture: { groups: [question.options.filter((option) => option !== odd), [odd]] },
    showWrong: () => ({ note: ['This one belongs in the group.'] }),
  };
}

// Each form's lesson has a `picture`, and may have:
// - `asks`, a short form of the instructions, where the prompt is only words;
// - `showRight` and `showWrong`, which return what to change in how that option is shown;
// - `meaningsFollowWhy`, where the letters decide the answer and the meanings do not.
const LESSONS = {
  order: orderLesson,
  'order-reversed': orderLesson,
  'order-backwards': orderLesson,
  anagram: anagramLesson,
  join: joinLesson,
  spelling: spellingLesson,
  same: headwordLesson('Which word means the SAME as this?'),
  opposite: headwordLesson('Which word is the OPPOSITE of this?'),
  'opposite-pair': groupsLesson('Which two words are OPPOSITE?'),
  'same-set': groupsLesson('Which word means the SAME as these?'),
  'two-senses': groupsLesson('Which word fits BOTH pairs?'),
  'odd-one-out': oddOneOutLesson,
};

/**
 * What a Review page shows for a question and the child's choice (null for a skip). Each word's
 * meaning is given once. Throws if the question's form has no lesson.
 *
 * - `asks` is the question, in a line.
 * - `picture` has some of: a `headword`; `groups` of words, listed with their meanings; `lines` of
 *   words without them; ordered `rows`; a `misspelling`; letter `tiles`; and the word it `defines`.
 * - `right`, and `wrong` if she chose another option, have the option's `index`, `text` and `words`,
 *   any `note` on it, and any word that it `defines`.
 * - `why` is the explanation, and `otherWords` are the words whose meanings come after it.
 */
export function lessonFor(question, chosenIndex) {
  const { form, options, correctIndex, keyWord, explanation } = question;
  if (!LESSONS[form]) throw new Error(`Review has no lesson for the form "${form}"`);
  const { asks, picture, showRight, showWrong, meaningsFollowWhy } = LESSONS[form](question);
  const inPicture = [picture.defines, ...(picture.groups?.flat() ?? [])].filter(Boolean);

  function describeOption(index, show) {
    const option = options[index];
    const shown = { index, text: [option], words: wordsIn(option), ...show?.(option) };
    if (meaningsFollowWhy) return shown;
    return { ...shown, defines: shown.words.find((word) => !inPicture.includes(word)) };
  }

  const isMistake = chosenIndex !== null && chosenIndex !== correctIndex;
  const right = describeOption(correctIndex, showRight);
  const wrong = isMistake ? describeOption(chosenIndex, showWrong) : null;
  const defined = [...inPicture, right.defines, wrong?.defines];
  const mainWords = [keyWord, ...right.words, ...(wrong?.words ?? [])];
  return {
    asks: asks ? markInstructions(asks) : markQuestion(question.prompt),
    picture,
    right,
    wrong,
    why: explanation && markExplanation(explanation, [picture.defines, ...mainWords]),
    otherWords: [...new Set([...mainWords, ...question.words])].filter(
      (word) => !defined.includes(word),
    ),
    meaningsFollowWhy,
  };
}
