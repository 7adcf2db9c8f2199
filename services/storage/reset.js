import { keysOf } from './log';
import { writeValue } from './vault';

const MARKER = 'resetting';
const ERASED =
  /^(answers|progress|mocks|sessions|activeSession|bankNotice|finished|gate|corrupt)(:|$)/;

export const isResetting = (disk) => disk.has(MARKER);

/** Writes a marker. From then on the reset is certain: if it is cut short, a launch completes it. */
export async function beginReset(disk) {
  const mark = () => writeValue(disk, MARKER, { version: 2 }, {});
  try {
    // A full disk has no room even for the marker. Erasing `sessions` makes some, and loses nothing,
    // because the log can rebuild it.
    await mark().catch(() => disk.erase(keysOf(disk, 'sessions')).then(mark));
  } catch (error) {
    // iOS remembers a write that failed and may save it later, which would reset without warning.
    await disk.erase([MARKER]);
    throw error;
  }
}

export async function finishReset(disk) {
  if (!isResetting(disk)) return;
  await disk.erase(disk.keys(ERASED));
  await disk.erase([MARKER]);
}
