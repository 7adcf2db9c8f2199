import { countStatuses } from '../rules/progress';
import { useBankStore } from '../stores/bankStore';
import { loadMocks, useHistoryStore } from '../stores/historyStore';
import { launch } from '../stores/launch';
import { answer, shownQuestion, useQuizStore } from '../stores/quizStore';
import { startMock, startPractice } from '../stores/starts';
import { useToastStore } from '../stores/toastStore';
import { disk } from './fakeDisk';

export const topic = (id) => useBankStore.getState().topicsById.get(id);
export const quiz = useQuizStore.getState;
export const progress = () => useHistoryStore.getState().progress;
export const pie = (id) => countStatuses(topic(id).questions, progress());
export const history = useHistoryStore.getState;
export const scores = async () => (await loadMocks()).mocks.map(({ score }) => score);
export const toast = () => useToastStore.getState().toasts[0]?.message;
export const clearToasts = () => useToastStore.setState({ toasts: [] });

export const currentQuestion = () => shownQuestion(quiz());

/** A move is one letter: r is right, w is wrong and s skips. */
export function indexFor(move) {
  const { correctIndex, options } = currentQuestion();
  return { r: correctIndex, w: (correctIndex + 1) % options.length, s: null }[move];
}

/** Kills the app and opens it again. A launch that is itself killed never ends, so is not awaited. */
export async function relaunch() {
  disk.kill();
  disk.wasKilled = false;
  clearToasts();
  launch();
  await disk.idle();
}

/** The summaries follow a finished test in a later task, on the real clock or the fake one. */
export async function summariesWritten() {
  await (setTimeout.clock
    ? jest.advanceTimersByTimeAsync(0)
    : new Promise((resolve) => setTimeout(resolve)));
  await disk.idle();
}

/** Answers through the stores, without screens. Resolves to the session if that finished it. */
export async function play(moves) {
  let finished = null;
  for (const move of moves) {
    finished = answer(indexFor(move), 1000 * (quiz().session.answers.length + 1));
    await disk.idle();
  }
  if (finished) await summariesWritten();
  return finished?.session ?? null;
}

export async function practise(topicId, moves) {
  await startPractice(topic(topicId), 'all', moves.length);
  return play(moves);
}

export const mockMoves = (score) => 'r'.repeat(score).padEnd(50, 'w');

export async function takeMock(score) {
  await startMock();
  return play(mockMoves(score));
}

export const attempts = () =>
  Object.values(progress().questions).reduce((sum, each) => sum + each.attempts, 0);
