// Checks Review's line on why a wrong option fails, without the code that works the line out.
// It runs in Node because the dictionaries do not load in Jest.
import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { lessonFor } from '../../rules/lesson.mjs';
import { isAnyWord } from './lexicon.mjs';

const require = createRequire(import.meta.url);
const { questions, topics } = require('../../assets/questionBank.json');
const retired = require('../../assets/retiredQuestions.json');

const PLACES = ['first', 'second', 'third', 'fourth', 'fifth'];
const plainText = (pieces) => pieces.map((piece) => piece.text?.trim() ?? piece).join('');

/** Calls `check(line, option, question)` for every wrong option of a topic, live or retired. */
function testEveryLine(topicId, claim, check) {
  test(`${topicId}: ${claim}`, () => {
    const ofTopic = [
      ...questions,
      ...topics.flatMap(({ examples }) => examples),
      ...retired,
    ].filter((question) => question.topicId === topicId);
    assert.ok(ofTopic.length > 40);
    for (const question of ofTopic) {
      question.options.forEach((option, index) => {
        if (index === question.correctIndex) return;
        const line = plainText(lessonFor(question, index).wrong.note);
        assert.ok(check(line, option, question), `${question.id}, ${option}: "${line}" is untrue`);
      });
    }
  });
}

testEveryLine('alphabetical-order', 'her word has the place given', (line, option, question) => {
  const { prompt, options } = question;
  const read = (word) => (prompt.includes('backwards') ? [...word].reverse().join('') : word);
  const direction = prompt.includes('reverse') ? -1 : 1;
  const ahead = options.filter((other) => read(other).localeCompare(read(option)) * direction < 0);
  const place = PLACES[ahead.length];
  return line === `This comes ${place}.` && !prompt.includes(place);
});

testEveryLine('anagram-pairs', 'only the word named has the letter named', (line, option) => {
  const [, word, place = 'first', letter] = line.match(/^Only (\w+) has an? (?:(\w+) )?(\w)\.$/);
  const pair = option.split(' – ');
  const other = pair.find((each) => each !== word);
  const countIn = (each) => each.split(letter).length - 1;
  const nth = PLACES.indexOf(place) + 1;
  return pair.includes(word) && countIn(word) >= nth && countIn(other) === nth - 1;
});

testEveryLine('combined-words', 'her join is in no dictionary', (line, option) => {
  const joined = option.replace(' + ', '');
  return line === `${option} makes no word: ${joined}` && !isAnyWord(joined);
});
