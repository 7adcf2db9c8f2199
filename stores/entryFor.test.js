import retired from '../assets/retiredQuestions.json';
import { entryFor } from './entryFor';

test("every retired question has its key word's stored meaning, and no other word has one", () => {
  for (const question of retired) {
    const { id, words, keyWord, keyWordMeaning } = question;
    const entries = words
      .map((word) => ({ word, ...entryFor(question, word) }))
      .filter(({ meaning, example }) => meaning || example);
    expect([id, entries]).toEqual([id, [{ word: keyWord, meaning: keyWordMeaning }]]);
  }
});
