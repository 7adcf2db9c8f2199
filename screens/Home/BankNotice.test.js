import { act, screen } from '@testing-library/react-native';
import bundled from '../../assets/questionBank.json';
import retired from '../../assets/retiredQuestions.json';
import { start } from '../../stores/quizStore';
import { play as answer, progress, quiz, practise } from '../../testing/child';
import { openDevice } from '../../testing/device';
import { disk } from '../../testing/fakeDisk';
import { control } from '../../testing/finger';
import { gateAnswer, newPhone, openApp, press, typeAtGate } from '../../testing/phone';
import formatOne from '../../testing/storedFormats/1.json';
import formatTwo from '../../testing/storedFormats/2.json';

const LIVE_IDS = bundled.questions.map(({ id }) => id);
const OLD_SYNONYMS = retired.filter(({ topicId }) => topicId === 'synonyms');

/** A test that she took before an update retired its questions. */
async function takeOldTest(questions, moves) {
  await start({ kind: 'practice', topicId: 'synonyms', filter: 'all' }, questions);
  await answer(moves);
}

test('a child who met only live questions gets no notice', async () => {
  await openDevice({ past: () => practise('synonyms', 'rws') });
  expect(screen.queryByTestId('bank-notice')).toBeNull();
});

test('the notice stays away once dismissed, until more are replaced or progress is reset', async () => {
  await openDevice({ past: () => takeOldTest(OLD_SYNONYMS.slice(0, 3), 'rws') });
  expect(control('bank-notice')).toHaveTextContent(/replaced 2 questions.*grey again.*are kept/);
  await press('Got it');
  expect(screen.queryByTestId('bank-notice')).toBeNull();
  await openApp();
  expect(screen.queryByTestId('bank-notice')).toBeNull();

  await act(() => takeOldTest(OLD_SYNONYMS.slice(3, 4), 'r'));
  expect(control('bank-notice')).toHaveTextContent(/replaced 3 questions/);
  for (const name of ['Settings', 'Reset progress']) await press(name);
  await typeAtGate(gateAnswer());
  await press('dialog-confirm');
  expect(disk.values.has('bankNotice')).toBe(false);
});

test('missed retired words can be read at the end of the list, but are not asked or counted', async () => {
  const [known, ...missed] = OLD_SYNONYMS.slice(0, 3);
  const past = () => takeOldTest([known, ...missed], 'rws').then(() => practise('antonyms', 'w'));
  await openDevice({ past });
  expect(control('words-card')).toHaveTextContent(/1 waiting/);
  await press('topic-synonyms');
  expect(control('how-it-works')).not.toHaveTextContent(/New to this/);
  for (const name of ['Back', 'words-card']) await press(name);

  expect(screen.getByRole('heading', { name: 'Earlier words' })).toBeVisible();
  const [, ...earlier] = screen.getAllByTestId(/^word-/);
  expect(earlier.map(({ props }) => props.accessibilityLabel)).toEqual(
    missed.map(({ keyWord, keyWordMeaning }) => `${keyWord}, ${keyWordMeaning}`),
  );
  await press(`word-${missed[0].id}`);
  expect(control(`question-${missed[0].id}`)).toHaveTextContent(/Your answer/);
  for (const name of ['Back', 'Practise these']) await press(name);
  expect(quiz().session.questionIds).toHaveLength(1);
});

test.each([
  [1, formatOne],
  [2, formatTwo],
])('format %i opens with the notice, and every missed word still listed', async (_, fixture) => {
  newPhone();
  disk.values = new Map(Object.entries(fixture));
  await openApp();
  await press('Discard');
  const records = Object.entries(progress().questions);
  const replaced = records.filter(([id, { attempts }]) => attempts > 0 && !LIVE_IDS.includes(id));
  expect(control('bank-notice')).toHaveTextContent(
    new RegExp(`replaced ${replaced.length} questions`),
  );

  await press('words-card');
  const missed = records.filter(([, { latest }]) => !latest.isCorrect).map(([id]) => id);
  const listed = control('words-list').props.data.map(({ question }) => question.id);
  expect(missed).toHaveLength(34);
  expect(listed.sort()).toEqual(missed.sort());
});
