import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { clearToasts, indexFor } from './child';
import { app } from './unlockApp';

export const wait = (ms = 0) => act(() => app.wait(ms));
export const setAppState = (state) => act(() => app.setAppState(state));

export const button = (name) => screen.getByRole('button', { name });

/** A new phone, with a fake clock, disk and store, and nothing running. */
export function newPhone() {
  app.install();
}

/** Kills any earlier run, then opens the whole app. */
export async function openApp() {
  await cleanupAsync();
  app.kill();
  clearToasts();
  render(<App />);
  await wait();
}

/** Presses a button, by its name or its testID, as a screen reader does: with no touch. */
export async function pressAtOnce(nameOrId) {
  fireEvent.press(screen.queryByTestId(nameOrId) ?? button(nameOrId));
  await wait();
}

/** Presses a button once the tap guard allows it. */
export async function press(nameOrId) {
  await wait(400);
  await pressAtOnce(nameOrId);
}

export async function startPractice(topicId, count) {
  for (const control of [`topic-${topicId}`, `count-${count}`, 'Start']) await press(control);
}

/** Thinks for a second before each move. */
export async function play(moves) {
  for (const move of moves) {
    await wait(1000);
    await pressAtOnce(move === 's' ? 'Skip' : `option-${indexFor(move)}`);
  }
}

export function gateAnswer() {
  const [left, right] = screen.getByTestId('gate-question').props.children.match(/\d+/g);
  return left * right;
}

export async function typeAtGate(typed) {
  fireEvent.changeText(screen.getByTestId('gate-input'), String(typed));
  await press('dialog-confirm');
}

export async function openUnlock() {
  await press('unlock-banner');
  await typeAtGate(gateAnswer());
  await wait(400);
}
