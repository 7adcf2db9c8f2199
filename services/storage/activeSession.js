// The test under way, which is written after every answer so that it can be resumed.
import { z } from 'zod/v3';
import { formatOneTest } from './migration';
import { packTest, unpackUnfinished } from './records';
import { unpackedBy } from './rows';
import { readValue, writeValue } from './vault';

const KEY = 'activeSession';

const origin = z.object({ place: z.string(), topicId: z.string().nullish() }).passthrough();
const schema = z.object({
  test: unpackedBy(unpackUnfinished),
  // A damaged origin only changes where Done leads, so it does not cost the test.
  origin: origin.optional().catch(undefined),
});

export const packActive = ({ origin, ...test }) => ({ test: packTest(test), origin });

export const ACTIVE_FORMAT = {
  version: 2,
  schema,
  older: { 1: formatOneTest.transform(packActive).pipe(schema) },
};

/** `onUnreadReplaced()` is called if a saved test is written over without ever having been read. */
export function openActive(disk, onUnreadReplaced) {
  let isKnown = false;
  const isUnread = () => !isKnown && disk.has(KEY);

  return {
    isUnread,

    /** Resolves to the session, or to null if there is none. */
    async read() {
      const stored = await readValue(disk, KEY, ACTIVE_FORMAT);
      isKnown = true;
      return stored && { ...stored.test, ...(stored.origin && { origin: stored.origin }) };
    },

    /** `packed` is from `packActive`, or null to leave nothing to resume. */
    async write(packed) {
      const wasUnread = isUnread();
      await (packed ? writeValue(disk, KEY, ACTIVE_FORMAT, packed) : disk.erase([KEY]));
      isKnown = true;
      if (wasUnread) onUnreadReplaced();
    },
  };
}
