import { testAccepts, testFinds } from './faultTests.mjs';
import { bankChanging, bankSwapping } from './sampleBank.mjs';

testFinds(
  'the right spelling shown in another topic',
  bankSwapping('qsyn1', 'beg', 'friend'),
  'qspe1: qsyn1 gives its spelling away by showing "friend"',
);
testFinds(
  'the right spelling shown with an ending',
  bankSwapping('qsyn1', 'beg', 'friends'),
  'qspe1: qsyn1 gives its spelling away by showing "friends"',
);
testFinds(
  'the right spelling shown in a worked example',
  bankSwapping('example-spelling', 'guard', 'friend'),
  'qspe1: example-spelling gives its spelling away by showing "friend"',
);
testAccepts('a correctly spelt option shown elsewhere', bankSwapping('qsyn1', 'beg', 'castle'));

testFinds(
  'a prompt that is the answer with a prefix',
  bankSwapping('qant1', 'brave', 'uncowardly'),
  'qant1: a prefix gives away that "cowardly" is the opposite of "uncowardly"',
);
testFinds(
  'an answer that is the prompt with a prefix',
  bankChanging('qant1', {
    prompt: 'honest',
    options: ['dishonest', 'bold', 'brief', 'polite', 'clever'],
  }),
  'qant1: a prefix gives away that "dishonest" is the opposite of "honest"',
);
