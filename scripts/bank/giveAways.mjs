import { answerOf } from '../../rules/forms.mjs';
import { causeIf, eachQuestion, faultsAmong } from './faults.mjs';
import { baseFormOf } from './lexicon.mjs';
import { promptWordsOf, questionsAndExamples } from './questions.mjs';

const NEGATIVE_PREFIXES = ['un', 'in', 'im', 'il', 'ir', 'dis', 'non'];

const negates = (word, other) => NEGATIVE_PREFIXES.some((prefix) => word === prefix + other);

/** A mock mixes the topics, so one question could show how another's misspelt word is spelt. */
export function checkSpellingGiveAways(bank) {
  const shown = questionsAndExamples(bank).flatMap(({ id, words }) =>
    words.map((word) => ({ id, word, baseForm: baseFormOf(word) })),
  );
  return faultsAmong(
    bank.questions.filter(({ form }) => form === 'spelling'),
    (question) =>
      shown
        .filter(
          ({ id, baseForm }) => id !== question.id && baseForm === baseFormOf(question.keyWord),
        )
        .map(({ id, word }) => `${id} gives its spelling away by showing "${word}"`),
  );
}

export const checkPrefixGiveAways = eachQuestion((question) => {
  const [word] = promptWordsOf(question);
  const answer = answerOf(question);
  return causeIf(
    question.form === 'opposite' && (negates(answer, word) || negates(word, answer)),
    `a prefix gives away that "${answer}" is the opposite of "${word}"`,
  );
});
