import { screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Platform } from 'react-native';
import { wordsIn } from '../../rules/forms.mjs';
import { attempts, currentQuestion, progress, topic } from '../../testing/child';
import { openDevice, pressSystemBack } from '../../testing/device';
import { control } from '../../testing/finger';
import { button, openApp, play, press, startPractice, wait } from '../../testing/phone';
import { placeSentTo, scrollPage } from '../../testing/scrolling';
import { BOLD } from '../../theme/metrics';

test("each question of a mock has its own topic's instructions, and nothing gives it away", async () => {
  await openDevice({ isPaid: true });
  await press('mock-card');
  await press('Start Mock');
  const stressed = new Set();
  for (let number = 1; number <= 50; number += 1) {
    const question = currentQuestion();
    const { title, instructions } = topic(question.topicId);
    const page = within(control(`question-${question.id}`));
    expect(page.getByTestId('page-header')).toHaveTextContent(
      new RegExp(`${title}Question ${number} of 50`),
    );
    const prompt = within(page.getByTestId('prompt'));
    expect(prompt.getByText(instructions)).toBeVisible();
    for (const word of wordsIn(question.prompt)) {
      expect(page.getByTestId('prompt')).toHaveTextContent(word, { exact: false });
    }
    for (const word of instructions.match(/SAME|OPPOSITE/) ?? []) {
      expect(prompt.getByText(word)).toHaveStyle(BOLD);
      stressed.add(word);
    }

    const looks = page.getAllByTestId(/^option-/).map((option, index) => {
      const { style, accessibilityLabel, accessibilityState, accessibilityHint } = option.props;
      const spelt = [...question.options[index]].join(', ');
      expect(accessibilityHint).toBe(question.form === 'spelling' ? spelt : undefined);
      const words = within(option).getByText(question.options[index]);
      return JSON.stringify([style, accessibilityLabel, accessibilityState, words.props.style]);
    });
    expect(looks).toEqual(question.options.map(() => looks[0]));
    await play('r');
  }
  expect(stressed).toEqual(new Set(['SAME', 'OPPOSITE']));
});

describe('a practice', () => {
  beforeEach(async () => {
    await openDevice();
    await startPractice('antonyms', 5);
  });

  test('keeps the screen awake, and a right answer feels the same as a wrong one', async () => {
    await play('rw');
    const feel =
      Platform.OS === 'ios' ? Haptics.selectionAsync : Haptics.performAndroidHapticsAsync;
    expect(feel.mock.calls).toEqual([feel.mock.calls[0], feel.mock.calls[0]]);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
    expect(screen.queryByText(/^(in)?correct/i)).toBeNull();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("moves a screen reader's focus to each new question, and does not also announce it", async () => {
    await wait(20);
    AccessibilityInfo.sendAccessibilityEvent.mockClear();
    await play('r');
    await wait(20);
    const { calls } = AccessibilityInfo.sendAccessibilityEvent.mock;
    expect(calls.map(([{ props }, event]) => [props.testID, event])).toEqual([['prompt', 'focus']]);
    expect(control('prompt')).toHaveAccessibleName(
      `Question 2 of 5. ${topic('antonyms').instructions} ${currentQuestion().prompt}`,
    );
    expect(control('prompt')).toHaveProp('accessible', true);
    expect(control('prompt')).not.toHaveProp('aria-live');
  });

  test('fills its progress bar by a fifth at each answer, from edge to edge', async () => {
    await play('rs');
    expect(control('done-so-far')).toHaveStyle({ transform: [{ scaleX: 0.4 }], left: 0, right: 0 });
  });

  test('starts each question at the top of the page', async () => {
    scrollPage('prompt', 200);
    await play('r');
    expect(placeSentTo('prompt')).toBe(0);
  });

  test('redraws only words at an answer, and none of the buttons', async () => {
    const buttonProps = () => [control('option-0'), button('Skip')].map(({ props }) => props);
    const before = buttonProps();
    await play('r');
    buttonProps().forEach((props, index) => expect(props.style).toBe(before[index].style));
  });

  test('writes progress once, at its end, and nothing for a skip', async () => {
    await play('rwsr');
    expect(progress().questions).toEqual({});
    await play('r');
    expect(attempts()).toBe(4);
  });

  test.each([
    ['Quit', () => press('Quit')],
    ["the system's Back", pressSystemBack],
  ])('left by %s asks first, then returns to the topic with no trace', async (_, leave) => {
    await play('rr');
    await leave();
    await press('Keep going');
    expect(screen.getByText('Question 3 of 5')).toBeVisible();
    await leave();
    expect(screen.getByText('Quit this test?')).toBeVisible();
    await press('Yes, quit');
    expect(button('Unattempted, 40, 100%')).toBeVisible();
    await openApp();
    expect(screen.queryByText('Resume or discard')).toBeNull();
    expect(progress().questions).toEqual({});
  });
});
