import glossary from '../assets/glossary.json';
import bank from '../assets/questionBank.json';
import retired from '../assets/retiredQuestions.json';
import { FORMS, wordsIn } from './forms.mjs';
import { lessonFor } from './lesson.mjs';

const plainText = (pieces) => pieces.map((piece) => piece.text ?? piece).join('');

const LIVE = [...bank.questions, ...bank.topics.flatMap(({ examples }) => examples)];
const PLACES = ['first', 'second', 'third', 'fourth', 'fifth'];

const answerOf = ({ options, correctIndex }) => options[correctIndex];
const sorted = (items) => [...items].sort();
const backwards = (word) => [...word].reverse().join('');
const textsMarked = (mark, pieces) =>
  pieces.filter((piece) => piece.mark === mark).map(({ text }) => text);
const unlit = (pieces) => pieces.filter((piece) => !piece.mark).join('');
const beforeWhy = ({ picture, right, wrong }) =>
  [picture.defines, ...(picture.groups ?? []).flat(), right.defines, wrong?.defines].filter(
    Boolean,
  );
const explainedIn = (lesson) => [...beforeWhy(lesson), ...lesson.otherWords];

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
const ORDERS = ['order', 'order-reversed', 'order-backwards'];
const LETTER_PUZZLES = [...ORDERS, 'anagram', 'join'];
const MEANING_FORMS = ALL_FORMS.filter((form) => ![...LETTER_PUZZLES, 'spelling'].includes(form));

test('a form with no lesson is refused by name', () => {
  expect(() => lessonFor({ ...LIVE[0], form: 'rhyme' }, null)).toThrow(/no lesson.*"rhyme"/);
});

test('the right answer is always shown, and hers too when it was another', () => {
  forEveryLesson(ALL_FORMS, ({ right, wrong }, question, chosen) => {
    const { form, keyWord, options, correctIndex } = question;
    const shown = [right, wrong].filter(Boolean).map(({ index, text }) => [index, plainText(text)]);
    const hers = [null, correctIndex].includes(chosen) ? [] : [[chosen, options[chosen]]];
    expect(shown).toEqual([
      [correctIndex, form === 'spelling' ? keyWord : answerOf(question)],
      ...hers,
    ]);
  });
});

test('each word is explained exactly once', () => {
  forEveryLesson(ALL_FORMS, (lesson, { words }) => {
    expect(sorted(explainedIn(lesson))).toEqual(sorted(words));
  });
});

test("in a meaning topic, the prompt's words, the answer and hers are explained before Why", () => {
  forEveryLesson(MEANING_FORMS, (lesson, question, chosen) => {
    const asked = question.form === 'odd-one-out' ? question.options : [question.prompt];
    const needed = wordsIn(
      [...asked, answerOf(question), question.options[chosen] ?? ''].join(' '),
    );
    expect(new Set(beforeWhy(lesson))).toEqual(new Set(needed));
  });
});

test("in a letter puzzle, every meaning follows Why, and the key word's is first", () => {
  forEveryLesson(LETTER_PUZZLES, (lesson, { keyWord }) => {
    expect(beforeWhy(lesson)).toEqual([]);
    expect(lesson.otherWords[0]).toBe(keyWord);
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
    expect(lesson.picture.misspelling).toBe(misspelling);
    expect(textsMarked('struck', lesson.right.note)).toEqual([misspelling]);
    expect([...explainedIn(lesson), ...wordsIn(plainText(lesson.why))]).not.toContain(misspelling);

    const [{ word, lit }] = lesson.picture.tiles;
    const withGaps = [...word].map((letter, at) => (lit.includes(at) ? '.*' : letter)).join('');
    expect(word).toBe(question.keyWord);
    expect(misspelling).toMatch(new RegExp(`^${withGaps}$`));
    expect(lit.length).toBeLessThanOrEqual(word.length / 2);
  });
});

describe('an order', () => {
  test('runs the way that its prompt says, with the answer in the place that it asks for', () => {
    forEveryLesson(ORDERS, ({ picture: { rows } }, question) => {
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
    forEveryLesson(ORDERS, ({ picture: { rows } }) => {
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
  forEveryLesson(['anagram'], ({ picture: { tiles }, wrong }, question) => {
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
  forEveryLesson(['join'], ({ picture }, question) => {
    const [{ word, lit }] = picture.tiles;
    expect(word).toBe(question.keyWord);
    expect(`${word.slice(0, lit[0])} + ${lit.map((at) => word[at]).join('')}`).toBe(
      answerOf(question),
    );
  });
});

test("a joined word's two groups are shown, with the answer's parts lit", () => {
  forEveryLesson(['join'], ({ picture: { lines } }, question) => {
    expect(`(${lines.map(plainText).join(') (')})`).toBe(question.prompt);
    expect(textsMarked('lit', lines.flat())).toEqual(wordsIn(answerOf(question)));
  });
});

test("a meaning question shows its prompt's words, in their groups", () => {
  const forms = MEANING_FORMS.filter((form) => form !== 'odd-one-out');
  forEveryLesson(forms, ({ picture: { headword, groups } }, { prompt }) => {
    expect(groups ?? [[headword]]).toEqual(prompt.split(') (').map(wordsIn));
  });
});

test('the odd word stands apart from the four that go together', () => {
  forEveryLesson(['odd-one-out'], ({ picture: { groups } }, question) => {
    expect(groups[1]).toEqual([answerOf(question)]);
    expect(sorted(groups.flat())).toEqual(sorted(question.options));
  });
});

test.each([
  ['order', ['prosecute', 'prose', 'prosaic'], 'This comes second.'],
  ['order-reversed', ['prose', 'prosaic', 'prosecute'], 'This comes third.'],
  ['order-backwards', ['ant', 'zebra', 'bee'], 'This comes first.'],
  ['anagram', ['alert – later', 'tricycle – literacy'], 'Only tricycle has a second c.'],
  ['anagram', ['alert – later', 'needle – lender'], 'Only needle has a third e.'],
  ['anagram', ['alert – later', 'horse – chore'], 'Only horse has an s.'],
  ['anagram', ['alert – later', 'truce – crate'], 'Only truce has a u.'],
  ['join', ['cart + ridge', 'chide + ire'], 'chide + ire makes no word: chideire'],
])('%s: for the second of %j, the line is "%s"', (form, options, line) => {
  const { wrong } = lessonFor({ ...LIVE[0], form, options, correctIndex: 0 }, 1);
  expect(plainText(wrong.note).replaceAll('\u00A0', '')).toBe(line);
});
