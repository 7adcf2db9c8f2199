import { Platform } from 'react-native';
import { billing } from '../testing/fakeBilling';
import { disk } from '../testing/fakeDisk';
import { app } from '../testing/unlockApp';
import { buy, restore } from './checkoutStore';

const BUILDS = {
  'phone release': { hasBilling: true },
  'phone development': { hasBilling: true, isDev: true },
  'development without billing': { isDev: true },
  demo: { testStoreFlag: '1' },
  'phone demo': { hasBilling: true, testStoreFlag: '1' },
  'release without billing': {},
};

const PHONE_NOTE = Platform.OS === 'ios' ? null : expect.stringMatching(/Google does not share/);

async function launch(build) {
  const { hasBilling, isDev = false, testStoreFlag = '' } = BUILDS[build];
  globalThis.__DEV__ = isDev;
  process.env.EXPO_PUBLIC_TEST_STORE = testStoreFlag;
  if (hasBilling) billing.install();
  else billing.uninstall();
  await app.launchToUnlockScreen();
}

beforeEach(app.install);

test.each([
  ['phone release', '£3.49', PHONE_NOTE],
  ['phone development', '£3.49', PHONE_NOTE],
  ['development without billing', '£2.99', 'Test store: no money is charged'],
  ['demo', '£2.99', 'Test store: no money is charged'],
  ['phone demo', '£2.99', 'Test store: no money is charged'],
  ['release without billing', null, 'Buying needs the phone app'],
])('%s has the price %s', async (build, price, note) => {
  await launch(build);
  expect(app.state()).toMatchObject({ price, note });
});

test.each([buy, restore])('a release without billing refuses %p', async (tap) => {
  await launch('release without billing');
  await tap();
  expect(app.state()).toMatchObject({ fullUnlocked: false, notices: ['unavailable'] });
});

test.each([
  ['demo', true],
  ['phone release', false],
  ['phone development', false],
  ['release without billing', false],
])('whether a test purchase unlocks %s: %s', async (build, fullUnlocked) => {
  await launch('demo');
  await buy();
  await launch(build);
  expect(app.state().fullUnlocked).toBe(fullUnlocked);
});

test.each(Object.keys(BUILDS))('a real purchase unlocks %s from the cache', async (build) => {
  await launch('phone release');
  await buy();
  await launch(build);
  expect(app.state().fullUnlocked).toBe(true);
});

describe('the test store in a browser', () => {
  let events;
  async function visit(search) {
    events = new EventTarget();
    window.location = { search };
    window.addEventListener = events.addEventListener.bind(events);
    await launch('demo');
  }

  test.each([
    ['', buy, { fullUnlocked: true }],
    ['', restore, { fullUnlocked: false, notices: ['nothing-found'] }],
    ['?store=cancelled', buy, { fullUnlocked: false, notices: [] }],
    ['?store=error', buy, { price: null, notices: ['unavailable'] }],
    ['?store=error', restore, { fullUnlocked: false, notices: ['unavailable'] }],
    ['?store=owned', restore, { fullUnlocked: true }],
  ])('"%s" and %p', async (search, tap, expected) => {
    await visit(search);
    expect(app.state().fullUnlocked).toBe(false);
    await tap();
    expect(app.state()).toMatchObject(expected);
  });

  test('"?store=pending" waits for the approval event', async () => {
    await visit('?store=pending');
    await buy();
    expect(app.state()).toMatchObject({ fullUnlocked: false, notices: ['pending'] });
    events.dispatchEvent(new Event('test-store-approve'));
    expect(app.state()).toMatchObject({ fullUnlocked: true, notices: ['unlocked'] });
  });

  test('does not turn a real purchase into a test one', async () => {
    await launch('phone release');
    await buy();
    await visit('?store=owned');
    await restore();
    expect(disk.json('entitlement').grantedBy).toBe('app-store');
  });
});
