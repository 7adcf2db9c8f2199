import { screen, within } from '@testing-library/react-native';
import { pie, practise, topic } from '../../testing/child';
import { openDevice } from '../../testing/device';
import { control, tapPie } from '../../testing/finger';
import { button, openApp, play, press, wait } from '../../testing/phone';

async function openSynonymsAfter(moves) {
  await openDevice({ past: moves && (() => practise('synonyms', moves)) });
  await press('topic-synonyms');
  await wait(400);
}

async function takeTest(moves) {
  await press('Start');
  await play(moves);
  await press('Done');
}

const chosen = () =>
  screen.getAllByRole('button', { selected: true }).map(({ props }) => props.testID);
const startLine = () => screen.getByText(/Timed, and each tap is final\.$/);

test('a new topic opens on All and 10, says what Start starts, and points to its example', async () => {
  await openSynonymsAfter();
  expect(chosen()).toEqual(['filter-all', 'count-10']);
  expect(startLine()).toHaveTextContent(/^10 questions\./);
  expect(control('how-it-works')).toHaveTextContent(/New to this\?/);
  expect(control('words-row')).toHaveTextContent(/None waiting/);
});

test('a topic under way gives exact shares and the usual time, and opens on what is new', async () => {
  await openSynonymsAfter('rrrw');
  for (const name of ['Correct, 3, 7.5%', 'Incorrect, 1, 2.5%', 'Unattempted, 36, 90%']) {
    expect(button(name)).toBeEnabled();
  }
  expect(control('pie')).toHaveAccessibleName('Progress: 3 correct, 1 incorrect, 36 unattempted');
  expect(screen.getByText('3/40 correct · usually 3 s a question')).toBeVisible();
  expect(chosen()).toEqual(['filter-unattempted', 'count-10']);
  expect(startLine()).toHaveTextContent(/^10 new questions\./);
  expect(control('how-it-works')).not.toHaveTextContent(/New to this\?/);
});

test('a tap on the pie selects its slice, even from beside a thin one, and starts nothing', async () => {
  await openSynonymsAfter('r'.repeat(20) + 'w');
  for (const [turn, reach, slice] of [
    [0.25, 0.6, 'correct'],
    [0.75, 0.9, 'unattempted'],
    [0.125, 1.3, 'unattempted'],
    [0.49, 0.6, 'incorrect'],
  ]) {
    tapPie(turn, reach);
    expect(control(`filter-${slice}`)).toBeSelected();
  }
  expect(startLine()).toHaveTextContent(/^1 question you got wrong\./);
  await press('filter-all');
  expect(chosen()).toEqual(['filter-all', 'count-10']);
});

test('a count larger than the slice is disabled and falls back to All', async () => {
  await openSynonymsAfter('wwwwwww');
  await press('filter-incorrect');
  expect(button('All (7)')).toBeSelected();
  expect(control('count-5')).toBeEnabled();
  expect(control('count-10')).toBeDisabled();
  expect(control('count-20')).toBeDisabled();
  await takeTest('rrrrrrr');
  expect(pie('synonyms')).toEqual({ correct: 7, incorrect: 0, unattempted: 33 });
  expect(chosen()).toEqual(['filter-unattempted', 'count-10']);
});

test.each([false, true])(
  'Quit keeps the slice that she chose; after a kill: %s',
  async (isKilled) => {
    await openSynonymsAfter('rrww');
    for (const name of ['filter-incorrect', 'Start']) await press(name);
    await play('r');
    if (isKilled) await openApp().then(() => press('Resume'));
    for (const name of ['Quit', 'Yes, quit']) await press(name);
    expect(chosen()).toEqual(['filter-incorrect', 'count-all']);
  },
);

test.each([
  ['r'.repeat(38) + 'ss', /^2 questions you skipped\./],
  ['rss', /^10 unanswered questions\./],
  ['ss', /^10 questions\./],
])('a skipped question is not called new (%#)', async (moves, line) => {
  await openSynonymsAfter(moves);
  expect(startLine()).toHaveTextContent(line);
  expect(control('how-it-works')).not.toHaveTextContent(/New to this\?/);
});

test('an empty slice can be chosen, and says why Start is disabled', async () => {
  await openSynonymsAfter('r');
  await press('Incorrect, 0, 0%');
  expect(button('Start')).toBeDisabled();
  expect(screen.getByText('No questions in this group')).toBeVisible();
});

test('four plain Starts meet all 40, a fifth clears the mistakes, and Start still works', async () => {
  await openSynonymsAfter();
  for (let round = 0; round < 4; round += 1) await takeTest('rrrrrrrrrw');
  expect(pie('synonyms')).toEqual({ correct: 36, incorrect: 4, unattempted: 0 });
  expect(chosen()).toEqual(['filter-incorrect', 'count-all']);
  expect(screen.queryByText(/All 40/)).toBeNull();

  await takeTest('rrrr');
  expect(screen.getByText('All 40 are green')).toBeVisible();
  expect(screen.getByText(/^Win 4 more stars for the trophy/)).toBeVisible();
  expect(chosen()).toEqual(['filter-all', 'count-10']);
  expect(button('Start')).toBeEnabled();
});

test('"How it works" is the worked example and tip, and a look at it keeps her slice', async () => {
  const { examples, tip } = topic('synonyms');
  const [example] = examples;
  await openSynonymsAfter('rw');
  await press('filter-correct');
  await press('how-it-works');
  await press('Show me');
  const page = within(control(`question-${example.id}`));
  expect(page.getByTestId(`option-${example.correctIndex}`)).toHaveTextContent(/Correct answer/);
  expect(page.getByTestId('explanation')).toBeVisible();
  expect(page.getByText(tip)).toBeVisible();
  expect(page.queryByText(/Your answer|Skipped/)).toBeNull();
  await press('Got it');
  expect(control('filter-correct')).toBeSelected();
});
