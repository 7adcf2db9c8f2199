import { fireEvent, screen } from '@testing-library/react-native';
import retired from '../../assets/retiredQuestions.json';
import { useBankStore } from '../../stores/bankStore';
import { start } from '../../stores/quizStore';
import { mockMoves, pie, practise, quiz, takeMock, topic } from '../../testing/child';
import { openDevice, pressSystemBack } from '../../testing/device';
import { disk } from '../../testing/fakeDisk';
import { button, play, press, pressAtOnce, startPractice, wait } from '../../testing/phone';

const offer = () => screen.queryByTestId('try-again');
const missedIds = (moves) => quiz().session.questionIds.filter((_, at) => moves[at] !== 'r');
const askedIds = () => [...quiz().session.questionIds].sort();

async function pageToLastMistake() {
  await press('Review mistakes');
  while (screen.queryByRole('button', { name: 'Next' })) {
    expect(offer()).toBeNull();
    await press('Next');
  }
}

async function tryAgain() {
  await pageToLastMistake();
  await press('try-again');
}

async function quit() {
  await press('Quit');
  await press('dialog-confirm');
}

/** The screen with that control is on top, and Home is the only one under it. */
async function expectBackAt(testID) {
  expect(screen.getByTestId(testID)).toBeVisible();
  await pressSystemBack();
  expect(screen.getByTestId('mock-card')).toBeVisible();
}

describe("after a topic's practice with a wrong answer and a skip", () => {
  const MOVES = 'rwrsr';
  let missed;

  beforeEach(async () => {
    await openDevice();
    await startPractice('synonyms', 5);
    await play(MOVES);
    missed = missedIds(MOVES);
  });

  test('the last mistake offers both again, and getting them right turns them green', async () => {
    await pageToLastMistake();
    await press('Try these 2 again');
    expect(askedIds()).toEqual(missed.sort());
    await play('rr');
    await press('Done');
    expect(pie('synonyms')).toMatchObject({ correct: 5, incorrect: 0 });
    await expectBackAt('pie');
  });

  test('a second try of a second try still ends on the topic', async () => {
    await tryAgain();
    await play('wr');
    await pageToLastMistake();
    await press('Try this one again');
    await play('r');
    await pressSystemBack();
    await expectBackAt('pie');
  });

  test('Back asks before quitting, and Quit returns to the topic', async () => {
    await tryAgain();
    await pressSystemBack();
    await press('dialog-confirm');
    await expectBackAt('pie');
  });

  test('a double tap starts one test, and answers nothing', async () => {
    await pageToLastMistake();
    await wait(400);
    const control = offer();
    fireEvent.press(control);
    fireEvent.press(control);
    await wait(100);
    await pressAtOnce('Skip');
    expect(quiz().session.answers).toEqual([]);
    await quit();
    await expectBackAt('pie');
  });

  test('Review all does not offer it', async () => {
    await press('result-5');
    expect(button('Finish')).toBeVisible();
    expect(offer()).toBeNull();
  });
});

test("a mock's first ten mistakes are asked, and Done returns to the hub", async () => {
  await openDevice();
  await press('mock-card');
  await press('Start Mock');
  const moves = mockMoves(39);
  await play(moves);
  const missed = missedIds(moves);
  await pageToLastMistake();
  await press('Try these again (10 of them)');
  expect(askedIds()).toEqual(missed.slice(0, 10).sort());
  await play('r'.repeat(10));
  await press('Done');
  expect(screen.queryByTestId('mock-row-2')).toBeNull();
  await expectBackAt('mock-row-1');
});

test('a past mock offers no second try', async () => {
  await openDevice({ past: () => takeMock(48) });
  for (const name of ['mock-card', 'mock-row-1']) await press(name);
  await pageToLastMistake();
  expect(offer()).toBeNull();
});

test('from Words to learn, only a practice offers it, and Quit returns to the list', async () => {
  await openDevice({ past: () => practise('antonyms', 'wrrrr') });
  await press('words-card');
  const row = screen.getByTestId(/^word-/).props.testID;
  await press(row);
  expect(offer()).toBeNull();
  await press('Finish');
  await press('Practise these');
  await play('w');
  await tryAgain();
  await quit();
  await expectBackAt(row);
});

test('it is hidden when the mistakes are all retired or locked', async () => {
  const locked = useBankStore.getState().topics.find(({ freeInLite }) => !freeInLite);
  const [live] = topic('synonyms').questions;
  async function past() {
    const details = { kind: 'practice', topicId: 'synonyms', filter: 'all' };
    await start(details, [live, retired[0], locked.questions[0]]);
    await disk.idle();
  }
  await openDevice({ past });
  await press('Resume');
  await play('rww');
  await pageToLastMistake();
  expect(screen.getByText(/mistake 2 of 2/)).toBeVisible();
  expect(offer()).toBeNull();
});
