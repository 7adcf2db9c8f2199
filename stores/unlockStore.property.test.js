import fc from 'fast-check';
import { Platform } from 'react-native';
import { billing } from '../testing/fakeBilling';
import { disk } from '../testing/fakeDisk';
import { app, FINISH_CALL } from '../testing/unlockApp';
import { buy, leaveCheckout, loadPrice, restore } from './checkoutStore';

const LISTINGS = ['getAvailableItems', 'getAllTransactionsIOS'];
const CALLS = ['initConnection', 'fetchProducts', 'requestPurchase', 'syncIOS', FINISH_CALL];

function heal() {
  billing.faults = {};
  disk.fault = () => undefined;
}

const STEPS = {
  buy(answer) {
    billing.sheetAnswer = answer;
    buy();
  },
  restore: () => void restore(),
  loadPrice: () => void loadPrice(),
  leaveCheckout,
  answerSheet: billing.answerSheet,
  approve: billing.approve,
  decline: billing.decline,
  refund: billing.refund,
  buyElsewhere: () => billing.own(),
  repeatEvents: () => billing.transactions.forEach(billing.announce),
  dropConnection: billing.dropConnection,
  breakCall: (call, fault) => void (billing.faults[call] = fault),
  breakDisk: (type) => disk.fail(type),
  heal,
  foreground: () => void app.foreground(),
  wait: () => app.wait(31_000),
  async relaunch() {
    await app.launch();
    loadPrice();
  },
};

const oneOf = (...values) => fc.constantFrom(...values);
const answers = ['pay', 'ask', 'cancel', 'network-error'];
const withArguments = ['buy', 'answerSheet', 'breakCall', 'breakDisk'];
const action = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(oneOf('buy'), oneOf(...answers, null)) },
  fc.tuple(oneOf('answerSheet'), oneOf(...answers)),
  fc.tuple(oneOf('breakCall'), oneOf(...CALLS), oneOf('fail', 'hang')),
  fc.tuple(oneOf('breakCall'), oneOf(...LISTINGS), oneOf('fail', 'hang', 'slow', 'empty')),
  fc.tuple(oneOf('breakDisk'), oneOf('read', 'write')),
  {
    weight: 12,
    arbitrary: fc.tuple(oneOf(...Object.keys(STEPS).filter((n) => !withArguments.includes(n)))),
  },
);
// The next step starts this many promise turns later, so kills and events land inside calls.
const steps = fc.array(fc.tuple(action, fc.nat(80)), { maxLength: 25, size: 'max' });

const inState = (state) => billing.transactions.filter((each) => each.state === state);
const isSaved = () => disk.json('entitlement')?.fullUnlocked === true;

async function play(script) {
  app.install();
  let finishedUnsaved = false;
  billing.onFinish = () => (finishedUnsaved ||= !disk.json('entitlement'));
  await app.launchToUnlockScreen();

  for (const [[name, ...args], turns] of script) {
    await STEPS[name](...args);
    for (let turn = 0; turn < turns; turn += 1) await null;
    const hasEverPaid = inState('purchased').length + inState('revoked').length > 0;
    if (!hasEverPaid) expect([app.state().fullUnlocked, isSaved()]).toEqual([false, false]);
  }

  heal();
  await app.wait(60_000);
  await app.foreground();
  expect(finishedUnsaved).toBe(false);
  expect(app.state().busy).toBeNull();
  const owns = inState('purchased').length > 0;
  // Google Play does not report refunds, so there a refunded purchase may stay unlocked.
  if (!owns && Platform.OS === 'android' && inState('revoked').length > 0) return;
  expect([app.state().fullUnlocked, isSaved()]).toEqual([owns, owns]);
  expect(inState('purchased').filter((each) => !each.isFinished)).toEqual([]);
}

test('never unlocked without a purchase, always unlocked in the end with one', async () => {
  await fc.assert(fc.asyncProperty(steps, play), { numRuns: 150 });
});
