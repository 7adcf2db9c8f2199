import { FORMS, optionsInOrder, promptGroups, wordsIn } from './forms.mjs';
import { decidingPositions, mendedPositions, unmatchedPositions } from './letters.mjs';
import { lightLetters, marked, markExplanation } from './marks.mjs';

const answerOf = ({ options, correctIndex }) => options[correctIndex];

function orderLesson(question) {
  const words = optionsInOrder(question);
  const asRead = words.map(FORMS[question.form].read);
  const rows = decidingPositions(asRead).map((positions, index) => ({
    word: words[index],
    letters: lightLetters(asRead[index], positions),
    isRespelt: asRead[index] !== words[index],
    isAnswer: words[index] === answerOf(question),
  }));
  return { rows };
}

function anagramLesson(question) {
  return { tiles: wordsIn(answerOf(question)).map((word) => ({ word, lit: [] })) };
}

function joinLesson(question) {
  const [first, second] = wordsIn(answerOf(question));
  const lit = [...second].map((_, position) => first.length + position);
  return { tiles: [{ word: first + second, lit }], defines: question.keyWord };
}

function spellingLesson(question) {
  const misspelling = answerOf(question);
  const tiles = [{ word: question.keyWord, lit: mendedPositions(misspelling, question.keyWord) }];
  return { misspelling, tiles, defines: question.keyWord };
}

const headwordLesson = ({ prompt }) => ({ headword: prompt, groups: [], defines: prompt });

const groupsLesson = ({ keyWord }) => ({ defines: keyWord });

const oddOneOutLesson = ({ options, keyWord }) => ({ groups: [options], defines: keyWord });

const LESSONS = {
  order: orderLesson,
  'order-reversed': orderLesson,
  'order-backwards': orderLesson,
  anagram: anagramLesson,
  join: joinLesson,
  spelling: spellingLesson,
  same: headwordLesson,
  opposite: headwordLesson,
  'opposite-pair': groupsLesson,
  'same-set': groupsLesson,
  'two-senses': groupsLesson,
  'odd-one-out': oddOneOutLesson,
};

/** An option as Review shows it: its `text`, the `words` to explain, and any `note` on it. */
function describeOption(question, index) {
  const option = question.options[index];
  const words = wordsIn(option);
  const isCorrect = index === question.correctIndex;
  const plain = { index, text: [option], words };
  if (question.form === 'spelling') {
    if (!isCorrect) return { ...plain, note: 'Spelt correctly.' };
    return {
      index,
      text: [marked('struck', option)],
      words: [],
      note: 'This one has the mistake.',
    };
  }
  if (question.form === 'anagram' && !isCorrect) {
    const [first, second] = words;
    const lit = (word, other) => lightLetters(word, unmatchedPositions(word, other));
    return { ...plain, text: [...lit(first, second), ' – ', ...lit(second, first)] };
  }
  return plain;
}

/**
 * All that a Review page shows, worked out from the question and the child's choice (null for a
 * skip). The picture is some of `groups` of words, a `headword`, ordered `rows`, a `misspelling`
 * and letter `tiles`; `defines` is the word whose meaning goes under it.
 */
export function lessonFor(question, chosenIndex) {
  const picture = { groups: promptGroups(question), ...LESSONS[question.form](question) };
  const right = describeOption(question, question.correctIndex);
  const isMistake = chosenIndex !== null && chosenIndex !== question.correctIndex;
  const wrong = isMistake ? describeOption(question, chosenIndex) : null;
  const explained = [picture.defines, ...right.words, ...(wrong?.words ?? [])];
  return {
    ...picture,
    // The right answer comes next on the page, with its own meaning.
    defines: right.words.includes(picture.defines) ? undefined : picture.defines,
    groups: picture.groups.map((group) =>
      group.flatMap((word, index) => [
        index > 0 ? ', ' : '',
        right.words.includes(word) ? marked('lit', word) : word,
      ]),
    ),
    right,
    wrong,
    why: question.explanation && markExplanation(question.explanation, explained),
    otherWords: question.words.filter((word) => !explained.includes(word)),
  };
}
