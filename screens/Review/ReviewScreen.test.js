import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet } from 'react-native';
import retired from '../../assets/retiredQuestions.json';
import { findQuestion } from '../../stores/bankStore';
import { keepFinished } from '../../stores/historyStore';
import { quiz } from '../../testing/child';
import { openDevice, setWindow, TURNED_PHONE } from '../../testing/device';
import { disk } from '../../testing/fakeDisk';
import { control } from '../../testing/finger';
import { button, play, press, startPractice, wait } from '../../testing/phone';
import { LIGHT } from '../../theme/palettes';

const GREEN = { backgroundColor: LIGHT.correct.tint };
const RED = { backgroundColor: LIGHT.incorrect.tint };

/** The colours of an option's words and label, apart from its meaning. */
function textColours(option) {
  const [words, label] = within(option).getAllByText(/\w/);
  return [...new Set([words, label].map(({ props }) => StyleSheet.flatten(props.style).color))];
}

const markedOptions = () => screen.getAllByTestId(/^option-/);

describe('after a practice of right, wrong, right, skipped, right', () => {
  let questions;
  const page = (position) => control(`question-${questions[position].id}`);

  beforeEach(async () => {
    await openDevice();
    await startPractice('synonyms', 5);
    await play('r');
    await wait(3200);
    await play('wrsr');
    questions = quiz().session.questionIds.map(findQuestion);
  });

  test('Review mistakes marks hers red and the right one green, in words too, then the skip', async () => {
    await press('Review mistakes');
    const { options, correctIndex } = questions[1];
    const [right, hers] = markedOptions();
    expect(screen.getByText('Synonyms · mistake 1 of 2')).toBeVisible();
    expect(page(1)).toHaveTextContent(/4\.2 s/);
    expect(right).toHaveTextContent(`${options[correctIndex]}Correct answer`, { exact: false });
    expect(right).toHaveStyle(GREEN);
    expect(right).not.toHaveTextContent(/Your answer/);
    expect(hers).toHaveTextContent(`${options[(correctIndex + 1) % 5]}Your answer`, {
      exact: false,
    });
    expect(hers).toHaveStyle(RED);
    expect([right, hers].map(textColours)).toEqual([[LIGHT.correct.text], [LIGHT.incorrect.text]]);
    expect(screen.queryByText('Skipped')).toBeNull();

    await press('Next');
    expect(page(3)).toHaveTextContent(/Skipped/);
    expect(page(3)).not.toHaveTextContent(/Your answer/);
    expect(markedOptions()).toHaveLength(1);
    await press('Finish');
    expect(control('score')).toBeVisible();
  });

  test("a row opens its question, among all five in the test's order", async () => {
    await press('result-3');
    expect(markedOptions()).toHaveLength(1);
    expect(markedOptions()[0]).toHaveTextContent(/Correct answer Your answer/);
    expect(markedOptions()[0]).toHaveStyle(GREEN);
    setWindow(TURNED_PHONE);
    for (const position of [2, 1]) {
      expect(page(position)).toBeVisible();
      await press('Previous');
    }
    expect(page(0)).toBeVisible();
    expect(button('Previous')).toBeDisabled();
  });

  test('the next page starts at its top', async () => {
    await press('Review all');
    const scroller = page(0).findByType(ScrollView);
    const { instance } = scroller;
    fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 200 } } });
    instance.getScrollResponder.mockReturnValue(instance);
    await press('Next');
    expect(instance.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  test('a screen reader hears each page: queued on iOS, by a live region on Android', async () => {
    await press('Review all');
    await press('Next');
    const places = [1, 2].map((number) => `Synonyms · question ${number} of 5`);
    const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
    expect(calls).toEqual(
      Platform.OS === 'ios' ? places.map((each) => [each, { queue: true }]) : [],
    );
    const [region] = page(1).findAllByProps({ 'aria-live': 'polite', collapsable: false });
    expect(region.findByProps({ children: places[1] })).toBeTruthy();
  });
});

test('a past mock still teaches a retired question, and says so of one that has gone', async () => {
  const [{ id, keyWord, correctIndex }] = retired;
  const answers = [id, 'gone'].map((questionId) => ({
    questionId,
    chosenIndex: correctIndex,
    isCorrect: true,
    timeMs: 1000,
  }));
  const mock = {
    id: 'past',
    kind: 'mock',
    topicId: null,
    filter: 'all',
    startedAt: 1,
    finishedAt: 2,
  };
  async function past() {
    keepFinished({ ...mock, questionIds: answers.map(({ questionId }) => questionId), answers });
    await disk.idle();
  }
  await openDevice({ past });
  for (const name of ['mock-card', 'mock-row-1']) await press(name);
  expect(control('result-1')).toHaveTextContent(keyWord, { exact: false });
  await press('result-2');
  expect(screen.getByText('This question is no longer in the app')).toBeVisible();
  await press('Previous');
  expect(control(`question-${id}`)).toHaveTextContent(/Correct answer.*Why/);
});
