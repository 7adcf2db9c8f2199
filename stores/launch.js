import { loadHistory } from './historyStore';
import { offerResume } from './quizStore';
import { loadUnlock } from './unlockStore';

/** Fills the stores with what the first screen needs. */
export async function launch() {
  const [interrupted] = await Promise.all([loadHistory(), loadUnlock()]);
  offerResume(interrupted);
}
