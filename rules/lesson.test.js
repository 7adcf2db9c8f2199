import glossary from '../assets/glossary.json';
import bank from '../assets/questionBank.json';
import retired from '../assets/retiredQuestions.json';
import { FORMS, wordsIn } from './forms.mjs';
import { lessonFor } from './lesson.mjs';
import { marked } from './marks.mjs';

const plainText = (pieces) => pieces.map((piece) => piece.text ?? piece).join('');

const LIVE = [...bank.questions, ...bank.topics.flatMap(({ examples }) => examples)];
const PLACES = ['first', 'second', 'third', 'fourth', 'fifth'];

const answerOf = ({ options, correctIndex }) => options[correctIndex];
const sorted = (items) => [...items].sort();
const backwards = (word) => [...word].reverse().join('');
const textsMarked = (mark, pieces) =>
  pieces.filter((piece) => piece.mark === mark).map(({ text }) => text);
const unlit = (pieces) => pieces.filter((piece) => !piece.mark).join('');
const explainedIn = ({ defines, right, wrong, otherWords }) =>
  [defines, ...right.words, ...(wrong?.words ?? []), ...otherWords].filter(Boolean);

/** Checks the lesson for every choice and for a skip. A failure names its question. */
function forEveryLesson(forms, check, questions = [...LIVE, ...retired]) {
  const ofForms = questions.filter(({ form }) => forms.includes(form));
  expect(new Set(ofForms.map(({ form }) => form))).toEqual(new Set(forms));
  for (const question of ofForms) {
    for (const chosen of [null, ...question.options.keys()]) {
      try {
        check(lessonFor(question, chosen), question, chosen);
      } catch (error) {
        error.message = `Question ${question.id}, choice ${chosen}: ${error.message}`;
        throw error;
      }
    }
  }
}

const ALL_FORMS = Object.keys(FORMS);

test('the right answer is always shown, and hers too when it was another', () => {
  forEveryLesson(ALL_FORMS, ({ right, wrong }, { options, correctIndex }, chosen) => {
    const shown = [right, wrong].filter(Boolean).map(({ index, text }) => [index, plainText(text)]);
    const indexes = [...new Set([correctIndex, chosen ?? correctIndex])];
    expect(shown).toEqual(indexes.map((index) => [index, options[index]]));
  });
});

test('each word is explained once, or twice if her pair shares it with the right pair', () => {
  forEveryLesson(ALL_FORMS, (lesson, { words }) => {
    const shared = lesson.wrong?.words.filter((word) => lesson.right.words.includes(word)) ?? [];
    expect(sorted(explainedIn(lesson))).toEqual(sorted([...words, ...shared]));
  });
});

test('in a live question or a worked example, each of those words has a meaning', () => {
  const check = (lesson) =>
    expect(explainedIn(lesson).filter((word) => !glossary[word])).toEqual([]);
  forEveryLesson(ALL_FORMS, check, LIVE);
});

test('Why is the whole explanation, with its bracketed letters lit', () => {
  forEveryLesson(ALL_FORMS, ({ why }, { explanation }) => {
    const rewritten = why.map((piece) => (piece.mark === 'lit' ? `[${piece.text.trim()}]` : piece));
    expect(plainText(rewritten)).toBe(explanation);
    expect(plainText(why)).not.toMatch(/[[\]]/);
  });
});

test('a question with no explanation has no Why', () => {
  expect(lessonFor({ ...LIVE[0], explanation: null }, null).why).toBeNull();
});

test('a misspelling is struck, is in no list, and is mended by the lit letters alone', () => {
  forEveryLesson(['spelling'], (lesson, question) => {
    const misspelling = answerOf(question);
    expect(lesson.misspelling).toBe(misspelling);
    expect(lesson.right.text).toEqual([marked('struck', misspelling)]);
    expect([...explainedIn(lesson), ...wordsIn(plainText(lesson.why))]).not.toContain(misspelling);

    const [{ word, lit }] = lesson.tiles;
    const withGaps = [...word].map((letter, at) => (lit.includes(at) ? '.*' : letter)).join('');
    expect(word).toBe(question.keyWord);
    expect(misspelling).toMatch(new RegExp(`^${withGaps}$`));
    expect(lit.length).toBeLessThanOrEqual(word.length / 2);
  });
});

describe('an order', () => {
  const ORDERS = ['order', 'order-reversed', 'order-backwards'];

  test('runs the way that its prompt says, with the answer in the place that it asks for', () => {
    forEveryLesson(ORDERS, ({ rows }, question) => {
      const read = question.prompt.includes('backwards') ? backwards : (word) => word;
      const inOrder = sorted(question.options.map(read));
      if (question.prompt.includes('reverse')) inOrder.reverse();
      const place = PLACES.findIndex((each) => question.prompt.includes(each));

      expect(rows.map(({ letters }) => plainText(letters))).toEqual(inOrder);
      expect(rows.map(({ word }) => read(word))).toEqual(inOrder);
      expect(rows.filter(({ isAnswer }) => isAnswer)).toEqual([rows[place]]);
      expect(rows[place].word).toBe(answerOf(question));
    });
  });

  test('lights just the letters at which a word first differs from its neighbours', () => {
    forEveryLesson(ORDERS, ({ rows }) => {
      const words = rows.map(({ letters }) => plainText(letters));
      rows.forEach(({ letters }, row) => {
        const word = words[row];
        const partsAt = (at) => (other) =>
          other?.startsWith(word.slice(0, at)) && other[at] !== word[at];
        const deciding = [...word].map((_, at) =>
          [words[row - 1], words[row + 1]].some(partsAt(at)),
        );
        const isLit = letters.flatMap((piece) => (piece.mark ? true : [...piece].map(() => false)));
        expect(isLit).toEqual(deciding);
      });
    });
  });
});

test("an anagram's tiles match, and a wrong pair has just its spare letters lit", () => {
  forEveryLesson(['anagram'], ({ tiles, wrong }, question) => {
    expect(tiles.map(({ word }) => word)).toEqual(wordsIn(answerOf(question)));
    expect(sorted(tiles[0].word)).toEqual(sorted(tiles[1].word));
    if (!wrong) return;
    const dash = wrong.text.indexOf(' – ');
    const [first, second] = [wrong.text.slice(0, dash), wrong.text.slice(dash + 1)];
    const [firstSpares, secondSpares] = [first, second].map((word) => textsMarked('lit', word));
    expect(sorted(unlit(first))).toEqual(sorted(unlit(second)));
    expect([...firstSpares, ...secondSpares]).not.toEqual([]);
    expect(firstSpares.filter((letter) => secondSpares.includes(letter))).toEqual([]);
  });
});

test("a joined word's tiles spell the key word, lit from the join", () => {
  forEveryLesson(['join'], ({ tiles: [{ word, lit }] }, question) => {
    expect(word).toBe(question.keyWord);
    expect(`${word.slice(0, lit[0])} + ${lit.map((at) => word[at]).join('')}`).toBe(
      answerOf(question),
    );
  });
});

test("the question's words are all shown, with only the answer's lit", () => {
  const answerIsAmongThem = ['opposite-pair', 'join', 'odd-one-out'];
  const forms = [...answerIsAmongThem, 'same', 'opposite', 'same-set', 'two-senses'];
  forEveryLesson(forms, ({ headword, groups }, question) => {
    const asked = question.form === 'odd-one-out' ? question.options : wordsIn(question.prompt);
    const lit = answerIsAmongThem.includes(question.form) ? wordsIn(answerOf(question)) : [];
    expect(wordsIn(headword ?? groups.map(plainText).join(' '))).toEqual(asked);
    expect(textsMarked('lit', groups.flat())).toEqual(lit);
  });
});
