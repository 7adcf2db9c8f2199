import { screen } from '@testing-library/react-native';
import { practise, quiz } from '../testing/child';
import { openDevice } from '../testing/device';
import { control, fingerDown, fingerUp, tap, tapPie } from '../testing/finger';
import { openApp, play, press, pressAtOnce, startPractice, wait } from '../testing/phone';

const DOUBLE_TAP_MS = 130;

const times = () => quiz().session.answers.map(({ timeMs }) => timeMs);
const look = (nameOrId) => {
  const { style, accessibilityState } = control(nameOrId).props;
  return { style, accessibilityState };
};

/** The first tap of two, once the page has settled. */
async function tapThenLinger(meant) {
  await wait(400);
  await tap(meant);
  await wait(DOUBLE_TAP_MS);
}

/** Taps `meant`, then whatever has come to lie `beneath` it, which must look as it always does. */
async function doubleTap(meant, beneath = meant) {
  await tapThenLinger(meant);
  const guardedLook = look(beneath);
  await tap(beneath);
  await wait(400);
  expect(control(beneath)).toBeEnabled();
  expect(look(beneath)).toEqual(guardedLook);
}

describe('in a test', () => {
  beforeEach(async () => {
    await openDevice();
    await startPractice('antonyms', 5);
  });

  test('a press counts from 400 ms, and ignored presses do not extend that', async () => {
    await tap('Skip');
    await wait(399);
    await tap('option-0');
    expect(times()).toEqual([]);
    await wait(1);
    await tap('option-0');
    expect(times()).toEqual([400]);
  });

  test('a double tap answers once, and so does one on Skip', async () => {
    await doubleTap('option-1');
    await doubleTap('Skip');
    expect(quiz().session.answers.map(({ chosenIndex }) => chosenIndex)).toEqual([1, null]);
  });

  test('a finger held from too early, or from the question before, answers nothing', async () => {
    fingerDown('option-2');
    await wait(450);
    await fingerUp('option-2');
    fingerDown('option-3');
    await tap('option-0');
    await wait(2000);
    await fingerUp('option-3');
    expect(times()).toEqual([450]);
  });

  test("a screen reader's press is timed when it arrives, even after an ignored touch", async () => {
    await tap('option-0');
    await pressAtOnce('option-0');
    expect(times()).toEqual([]);
    await wait(900);
    await pressAtOnce('option-0');
    expect(times()).toEqual([900]);
  });

  test('a double tap neither confirms the Quit dialog nor falls through it', async () => {
    await doubleTap('Quit', 'Yes, quit');
    await doubleTap('Keep going', 'option-0');
    expect(times()).toEqual([]);
  });

  test('a double tap on "Yes, quit" selects no slice', async () => {
    await press('Quit');
    await tapThenLinger('Yes, quit');
    tapPie(0.5);
    await tap('filter-correct');
    expect(control('filter-all')).toBeSelected();
  });

  test('no double tap falls through Results, skips a Review page or starts another test', async () => {
    await play('rrww');
    await doubleTap('Skip', 'Review mistakes');
    await doubleTap('Review mistakes', 'Next');
    await doubleTap('Next');
    expect(screen.getByText(/mistake 2 of 3/)).toBeVisible();
    await doubleTap('Next', 'Finish');
    await doubleTap('Finish', 'Done');
    await doubleTap('Done', 'Start');
  });
});

test('a double tap on a topic card neither starts a test nor selects a slice', async () => {
  await openDevice({ past: () => practise('synonyms', 'r'.repeat(20)) });
  await doubleTap('topic-synonyms', 'Start');
  await doubleTap('Back', 'topic-synonyms');
  await tapThenLinger('topic-synonyms');
  tapPie(0.25);
  expect(control('filter-unattempted')).toBeSelected();
  await wait(400 - DOUBLE_TAP_MS);
  tapPie(0.25);
  expect(control('filter-correct')).toBeSelected();
});

test('quick taps on one page all count', async () => {
  await openDevice();
  await press('topic-synonyms');
  await tapThenLinger('count-5');
  await tap('Start');
  expect(screen.getByText('Question 1 of 5')).toBeVisible();
});

test("a double tap on the gate's Cancel opens nothing beneath", async () => {
  await openDevice();
  await press('unlock-banner');
  await doubleTap('dialog-cancel', 'topic-synonyms');
});

test('a double tap on Discard opens nothing beneath', async () => {
  await openDevice();
  await startPractice('synonyms', 5);
  await openApp();
  await doubleTap('Discard', 'topic-synonyms');
});
