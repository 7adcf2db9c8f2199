import { keysOf } from './log';

const MARKER = 'resetting';
const ERASED = /^(answers|progress|mocks|sessions|activeSession|finished|gate|corrupt)(:|$)/;

export const isResetting = (vault) => vault.has(MARKER);

/** Once the marker is written the reset is sure: the next opening of the history carries it out. */
export async function beginReset(vault) {
  const mark = () => vault.write(MARKER, {});
  try {
    // A full disk has no room even for the marker, so a list that the log can rebuild goes first.
    await mark().catch(() => vault.erase(keysOf(vault, 'sessions')).then(mark));
  } catch (error) {
    // iOS keeps the marker that it failed to write, and might save it later.
    await vault.erase([MARKER]);
    throw error;
  }
}

export async function finishReset(vault) {
  if (!isResetting(vault)) return;
  await vault.erase(vault.keys(ERASED));
  await vault.erase([MARKER]);
}
