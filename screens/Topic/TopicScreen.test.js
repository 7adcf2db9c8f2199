import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { practise, relaunch } from '../../testing/child';
import { button, newPhone, openApp, play, press, wait } from '../../testing/phone';

async function openSynonymsAfter(moves) {
  newPhone();
  await relaunch();
  await practise('synonyms', moves);
  await openApp();
  await press('topic-synonyms');
}

const control = (testID) => screen.getByTestId(testID);

test('three legend rows give counts and exact percentages, and the count starts at 10', async () => {
  await openSynonymsAfter('rrrw');
  for (const name of ['Correct, 3, 7.5%', 'Incorrect, 1, 2.5%', 'Unattempted, 36, 90%']) {
    expect(button(name)).not.toBeSelected();
  }
  expect(control('filter-all')).toBeSelected();
  expect(control('count-10')).toBeSelected();
  expect(screen.getByText("Answers can't be changed and are shown at the end.")).toBeVisible();
});

test('tapping a slice selects it without starting, and All clears it', async () => {
  await openSynonymsAfter('r'.repeat(20) + 'w'.repeat(10));
  const radius = 110;
  const lowerLeft = { x: radius - 40, y: radius + 40 };
  const tap = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...lowerLeft }));
  act(() => fireGestureHandler(getByGestureTestId('pie'), tap));
  expect(control('filter-incorrect')).toBeSelected();
  expect(button('Start')).toBeEnabled();
  await press('filter-all');
  expect(control('filter-incorrect')).not.toBeSelected();
});

test('counts larger than the pool are disabled, and a chosen one falls back to All', async () => {
  await openSynonymsAfter('wwwwwww');
  await press('filter-incorrect');
  expect(button('All (7)')).toBeSelected();
  expect(control('count-5')).toBeEnabled();
  expect(control('count-10')).toBeDisabled();
  expect(control('count-20')).toBeDisabled();
  await press('Start');
  expect(screen.getByText('Question 1 of 7')).toBeVisible();
});

test('an empty slice can be chosen, and says why Start is disabled', async () => {
  await openSynonymsAfter('r');
  await press('Incorrect, 0, 0%');
  expect(button('Start')).toBeDisabled();
  expect(screen.getByText('No questions in this group')).toBeVisible();
});

test.each([
  [40, 1],
  [39, 0],
])('%i correct is celebrated %i times, here and on Home', async (correct, times) => {
  await openSynonymsAfter('r'.repeat(correct));
  expect(screen.queryAllByText('Well done! You know all 40.')).toHaveLength(times);
  await press('Back');
  expect(screen.queryAllByText('100%')).toHaveLength(times);
});

test('putting the last mistake right comes back to the whole pie', async () => {
  await openSynonymsAfter('r'.repeat(39) + 'w');
  await press('filter-incorrect');
  await press('Start');
  await play('r');
  await wait(400);
  await press('Done');
  expect(control('filter-all')).toBeSelected();
  expect(screen.getByText('Well done! You know all 40.')).toBeVisible();
});
