// One sound worked example for each topic. They take the forms that the sample questions do not.
import { vocabularyOf } from './questions.mjs';

const example = (topicId, form, prompt, options, keyWord, explanation) => ({
  id: `example-${form}`,
  topicId,
  form,
  level: 2,
  prompt,
  options: options.split(', '),
  correctIndex: 0,
  keyWord,
  explanation,
});

export const EXAMPLES = [
  example(
    'alphabetical-order',
    'order-reversed',
    'In reverse order, which word comes second?',
    'pear, fig, plum, apple, grape',
    'pear',
    'Going back from [z], plum leads and pear follows.',
  ),
  example(
    'anagram-pairs',
    'anagram',
    'Which pair uses exactly the same letters?',
    'brush – shrub, cat – cot, pin – pen, hat – hut, log – leg',
    'shrub',
    'Brush and shrub share all five letters.',
  ),
  example(
    'antonym-pairs',
    'opposite-pair',
    '(tall, sweet, empty) (green, full, round)',
    'empty – full, tall – green, sweet – full, tall – round, empty – green',
    'empty',
    'An empty cup holds nothing and a full one holds all it can.',
  ),
  example(
    'antonyms',
    'opposite',
    'narrow',
    'wide, damp, quiet, yellow, near',
    'narrow',
    'A lane is narrow and a motorway is wide.',
  ),
  example(
    'combined-words',
    'join',
    '(rain, sofa, kite) (bow, mug, toad)',
    'rain + bow, sofa + mug, kite + bow, rain + toad, kite + mug',
    'rainbow',
    'Rain and bow make rainbow.',
  ),
  example(
    'spelling-errors',
    'spelling',
    'Which word is spelt wrongly?',
    'beleive, busy, forty, people, guard',
    'believe',
    'Never believe a [lie].',
  ),
  example(
    'synonym-sets',
    'two-senses',
    '(ignite, kindle) (pale, fair)',
    'light, inflame, gentle, heavy, empty',
    'kindle',
    'You light a fire, and a pale colour is light.',
  ),
  example(
    'synonyms',
    'same',
    'rapid',
    'quick, damp, proud, sleepy, round',
    'rapid',
    'A rapid river is quick.',
  ),
  example(
    'odd-word-out',
    'odd-one-out',
    'Which word is the odd one out?',
    'sprint, amble, stroll, saunter, dawdle',
    'sprint',
    'To sprint is to go fast, and the rest are slow.',
  ),
].map((question) => ({ ...question, words: vocabularyOf(question) }));
