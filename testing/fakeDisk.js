import { Platform } from 'react-native';
import { shuffle } from '../rules/selection';
import { seededRandom } from './seededRandom.cjs';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const ANDROID_DEFAULT_CAPACITY = 6 * 1024 * 1024;
const IOS_INLINE_LIMIT = 1024;

const isChange = (type) => type === 'write' || type === 'remove';

// Fake timers replace `nextTick`, so the real one is kept from before any test runs.
const { nextTick } = process;

let appRun = 0;
/** On iOS a value whose write failed reads back, as if saved, until the app is closed. */
const failedWrites = new Map();

/** Stands in for AsyncStorage's native side: a disk with each phone's limits and faults. */
export const disk = {
  values: new Map(),
  /** Every operation so far, as `{ type: 'read' | 'list' | 'write' | 'remove', key }`. */
  log: [],
  /** Asked before each operation. Returns 'fail', 'kill', 'hang' or nothing. */
  fault: () => undefined,
  wasKilled: false,
  /** In characters. A write that would pass it fails. */
  capacity: Infinity,
  /** How long each call takes, on the fake clock. */
  delayMs: 0,

  wipe() {
    disk.kill();
    disk.values = new Map();
    disk.log = [];
    disk.delayMs = 0;
    disk.capacity = Platform.OS === 'android' ? ANDROID_DEFAULT_CAPACITY : Infinity;
    disk.heal();
  },
  heal() {
    disk.fault = () => undefined;
    disk.wasKilled = false;
  },
  /** Closes the app: calls under way never answer, so the code that awaits them goes no further. */
  kill() {
    appRun += 1;
    failedWrites.clear();
    disk.wasKilled = true;
  },
  fail(type, key) {
    disk.fault = (op) => (op.type === type && (key ?? op.key) === op.key ? 'fail' : undefined);
  },
  failOnce(type, key) {
    disk.fault = (op) => {
      if (op.type !== type || op.key !== key) return undefined;
      disk.heal();
      return 'fail';
    };
  },
  /** Lets that many more writes or removals through, then makes the next one a 'kill' or 'fail'. */
  breakAfterChanges(allowed, fault) {
    let changes = 0;
    disk.fault = ({ type }) => (isChange(type) && changes++ === allowed ? fault : undefined);
  },
  changedKeys: () => disk.log.filter(({ type }) => isChange(type)).map(({ key }) => key),
  size: () => [...disk.values].reduce((sum, [key, text]) => sum + key.length + text.length, 0),
  json: (key) => JSON.parse(disk.values.get(key) ?? 'null'),
  /** `change` alters the key's parsed value in place. */
  edit(key, change) {
    const value = disk.json(key);
    change(value);
    disk.values.set(key, JSON.stringify(value));
  },
  /** Resolves once the app has stopped using the disk. Node runs a tick after all pending promises. */
  async idle() {
    await null;
    await new Promise((resolve) => nextTick(resolve));
  },
};

// Several keys in one call are separate steps, as on iOS and in a browser.
async function perform(type, keys, step, answer) {
  const caller = appRun;
  const errors = [];
  await (disk.delayMs > 0 ? new Promise((resolve) => setTimeout(resolve, disk.delayMs)) : null);
  for (const key of keys) {
    if (caller !== appRun) return;
    const fault = disk.fault({ type, key });
    if (fault === 'hang') return;
    if (fault === 'kill') return disk.kill();
    disk.log.push({ type, key });
    if (!step(key, fault === 'fail')) errors.push({ message: `Could not ${type} ${key}`, key });
  }
  answer(errors.length > 0 ? errors : null);
}

function canRead(key, fails) {
  const length = disk.values.get(key)?.length ?? 0;
  if (fails && Platform.OS === 'ios' && length > IOS_INLINE_LIMIT) disk.values.delete(key);
  return !fails && !(Platform.OS === 'android' && length > ANDROID_READ_LIMIT);
}

/** iOS keeps all its small values in one file, so writing one also saves any whose write had failed. */
function saveSmallFailedWrites() {
  for (const [key, text] of failedWrites) {
    if (text.length <= IOS_INLINE_LIMIT) disk.values.set(key, text);
  }
}

export const nativeStorage = {
  multiGet(keys, callback) {
    const pairs = () =>
      keys.map((key) => [key, failedWrites.get(key) ?? disk.values.get(key) ?? null]);
    perform('read', keys, canRead, (errors) => callback(errors, errors ? undefined : pairs()));
  },
  multiSet(pairs, callback) {
    const texts = new Map(pairs);
    const write = (key, fails) => {
      const growth = texts.get(key).length - (disk.values.get(key)?.length ?? -key.length);
      if (fails || disk.size() + growth > disk.capacity) {
        if (Platform.OS === 'ios') failedWrites.set(key, texts.get(key));
        return false;
      }
      failedWrites.delete(key);
      if (texts.get(key).length <= IOS_INLINE_LIMIT) saveSmallFailedWrites();
      return disk.values.set(key, texts.get(key));
    };
    perform('write', [...texts.keys()], write, callback);
  },
  multiRemove(keys, callback) {
    const remove = (key, fails) => {
      failedWrites.delete(key);
      if (!fails) disk.values.delete(key);
      return !fails;
    };
    perform('remove', keys, remove, callback);
  },
  getAllKeys(callback) {
    const keys = () => [...new Set([...disk.values.keys(), ...failedWrites.keys()])];
    const answer = (errors) =>
      callback(errors?.[0], errors ? undefined : shuffle(keys(), seededRandom(disk.log.length)));
    perform('list', [null], (_, fails) => !fails, answer);
  },
};
