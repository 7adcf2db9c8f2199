import { loadHistory } from './historyStore';
import { loadSession } from './quizStore';
import { loadUnlock } from './unlockStore';

/** Fills the stores with what the first screen needs. */
export async function launch() {
  await Promise.all([loadHistory(), loadUnlock()]);
  await loadSession();
}
