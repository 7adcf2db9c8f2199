import { screen } from '@testing-library/react-native';
import { findQuestion } from '../../stores/bankStore';
import { pie, practise, quiz, takeMock } from '../../testing/child';
import { openDevice } from '../../testing/device';
import { billing } from '../../testing/fakeBilling';
import { disk } from '../../testing/fakeDisk';
import { control } from '../../testing/finger';
import { openApp, play, press, setAppState, wait } from '../../testing/phone';

const HOUR_MS = 60 * 60 * 1000;

/** Puts the app away and brings it back, with no relaunch. */
async function comeBackAfter(hours) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  await setAppState('active');
}

async function pressEach(...names) {
  for (const name of names) await press(name);
}

test('Home, Topic and the list offer Check after 60 hours, and do not show its words', async () => {
  let asked;
  await openDevice({ past: async () => (asked = await practise('synonyms', 'rrrw')) });
  await comeBackAfter(59);
  expect(control('words-card')).toHaveTextContent(/1 waiting$/);
  await comeBackAfter(1);
  expect(control('words-card')).toHaveTextContent(/1 waiting, 3 to check$/);
  await press('topic-synonyms');
  expect(control('words-row')).toHaveTextContent(/1 word to learnand 3 ready to check/);
  await press('words-row');
  expect(screen.getByText('You got 3 right days ago')).toBeVisible();
  const known = asked.questionIds.slice(0, 3);
  for (const id of known) expect(screen.queryByText(findQuestion(id).keyWord)).toBeNull();

  await press('check');
  expect([...quiz().session.questionIds].sort()).toEqual(known.sort());
  await play('rrw');
  expect(screen.getByText('Check')).toBeVisible();
  expect(control('star-change')).toHaveTextContent(/2 stars kept, 1 lost/);
  await press('Done');
  expect(screen.queryByTestId('check')).toBeNull();
  expect(screen.getAllByTestId(/^word-/)).toHaveLength(2);
});

test('Check appears while Home simply stays open', async () => {
  await openDevice({ past: () => practise('synonyms', 'r') });
  jest.setSystemTime(Date.now() + 60 * HOUR_MS);
  await wait(60_000);
  expect(control('words-card')).toHaveTextContent(/1 to check$/);
});

test("after six weeks away it asks ten, mock answers included, or only one topic's", async () => {
  await openDevice({ past: () => takeMock(50) });
  await comeBackAfter(6 * 7 * 24);
  expect(control('words-card')).toHaveTextContent(/learn10 to check$/);
  await pressEach('topic-antonyms', 'words-row', 'check');
  const topicIds = quiz().session.questionIds.map((id) => findQuestion(id).topicId);
  expect(topicIds).toEqual(Array(10).fill('antonyms'));
});

test('a topic that has locked again is left out', async () => {
  await openDevice({ isPaid: true, past: () => practise('odd-word-out', 'rr') });
  await comeBackAfter(60);
  expect(control('words-card')).toHaveTextContent(/2 to check$/);
  billing.refund();
  disk.values.delete('entitlement');
  await openApp();
  expect(control('words-card')).toHaveTextContent(/None waiting$/);
});

test('a blind tapper gets every question green, with 8 stars and no trophy', async () => {
  await openDevice();
  await pressEach('topic-synonyms', 'count-all');
  for (let option = 0; option < 5; option += 1) {
    await press('Start');
    while (quiz().phase === 'running') await press(`option-${option}`);
    await press('Done');
  }
  expect(pie('synonyms').correct).toBe(40);
  expect(control('stars')).toHaveTextContent(/^\D*8$/);
  expect(screen.queryByTestId('trophy')).toBeNull();
  await press('Back');
  expect(control('stars-synonyms')).toHaveTextContent(/^\D*8$/);
  expect(control('topic-synonyms')).toHaveAccessibleName(/40\/40 correct, 100%, 8 stars$/);
});

test('a mended word comes back first in Check, and its star completes the trophy', async () => {
  const past = () =>
    practise('antonyms', 'r').then(() => practise('synonyms', 'r'.repeat(39) + 'w'));
  await openDevice({ past });
  await pressEach('topic-synonyms', 'Start');
  const [mended] = quiz().session.questionIds;
  await play('r');
  await press('Done');
  expect(control('stars')).toHaveTextContent(/39$/);

  await comeBackAfter(72);
  await pressEach('Back', 'words-card', 'check');
  expect(quiz().session.questionIds).toContain(mended);
  await play('r'.repeat(10));
  expect(control('star-change')).toHaveTextContent(/1 star won, 9 kept/);
  expect(screen.getAllByTestId(/^score-/)).toHaveLength(2);
  expect(screen.getByText('A star on every question in Synonyms!')).toBeVisible();
  await pressEach('Done', 'Back', 'topic-synonyms');
  expect(control('trophy')).toHaveTextContent(/Well done! A star on all 40\./);
});
