import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { noBilling } from '../../services/purchases/noBilling';
import * as purchaseStore from '../../services/purchases/purchaseStore';
import { buy } from '../../stores/checkoutStore';
import { billing } from '../../testing/fakeBilling';
import {
  button,
  gateAnswer,
  newPhone,
  openApp,
  press,
  typeAtGate,
  wait,
} from '../../testing/phone';

const notices = () =>
  screen
    .queryAllByText(/^(Store unavailable|No purchase found|Purchase restored|Every topic)/)
    .map((text) => text.props.children);

beforeEach(async () => {
  newPhone();
  await openApp();
  await press('Settings');
});

describe('Restore', () => {
  test('needs no gate, and its notice does not outlast the screen', async () => {
    await press('Restore purchase');
    expect(notices()).toEqual(['No purchase found']);
    await press('Back');
    await press('Settings');
    expect(notices()).toEqual([]);

    billing.own();
    await press('Restore purchase');
    expect(notices()).toContain('Purchase restored');
    await press('Back');
    expect(screen.queryByTestId('unlock-banner')).toBeNull();
  });

  test('says so when it gets no answer', async () => {
    billing.faults[Platform.OS === 'ios' ? 'syncIOS' : 'getAvailableItems'] = 'hang';
    await press('Restore purchase');
    expect(button('Restoring…')).toBeDisabled();
    await wait(30_000);
    expect(notices()).toEqual(['Store unavailable, try later']);
    expect(button('Restore purchase')).toBeEnabled();
  });

  test("says nothing when Apple's sign-in is cancelled; Android has none to cancel", async () => {
    billing.signInAnswer = 'cancel';
    await press('Restore purchase');
    expect(notices()).toEqual(Platform.OS === 'ios' ? [] : ['No purchase found']);
    expect(button('Restore purchase')).toBeEnabled();
  });

  test('says that a purchase is still waiting for approval', async () => {
    billing.sheetAnswer = 'ask';
    await act(buy);
    expect(screen.queryByText('Still waiting')).toBeNull();
    await press('Restore purchase');
    expect(screen.getByText('Still waiting')).toBeVisible();
  });

  test('gives an unlocked device one true message when the account lists nothing', async () => {
    billing.own();
    await press('Restore purchase');
    billing.transactions = [];
    await press('Restore purchase');
    expect(notices()).toEqual(['Every topic stays open on this device']);
  });
});

test('a build without billing says so, and does not promise the topics back', async () => {
  expect(screen.getByText(/paid with this store account\? Get your topics back/)).toBeVisible();
  jest.spyOn(purchaseStore, 'openPurchaseStore').mockReturnValueOnce(noBilling);
  await openApp();
  await press('Settings');
  expect(screen.getByText('Buying needs the phone app')).toBeVisible();
  expect(screen.queryByText(/Get your topics back/)).toBeNull();
  expect(button('Restore purchase')).toBeDisabled();
});

test('the version is shown', () => {
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});

describe('the privacy policy', () => {
  const openPolicy = (publisher) => {
    jest.replaceProperty(Constants.expoConfig.extra, 'publisher', publisher);
    return press('Privacy policy');
  };

  test('is read in the app, with no link or name until a publisher sets them', async () => {
    await openPolicy({ name: '', contact: '', policyUrl: '' });
    expect(screen.getByText(/collects nothing and shares nothing/)).toBeVisible();
    expect(screen.getByText(/how often each question was missed and when/)).toBeVisible();
    expect(screen.queryByText(/published by|on the web/)).toBeNull();
  });

  test('names the publisher, and links out only past the gate', async () => {
    const policyUrl = 'https://example.com/privacy';
    Linking.openURL.mockRejectedValue(new Error('No browser'));
    await openPolicy({ name: 'Example Ltd', contact: 'privacy@example.com', policyUrl });
    expect(screen.getByText(/published by Example Ltd.*privacy@example\.com/)).toBeVisible();

    await press('Read it on the web');
    expect(screen.getByText(/opens a web page/)).toBeVisible();
    expect(Linking.openURL).not.toHaveBeenCalled();
    await typeAtGate(gateAnswer());
    expect(Linking.openURL.mock.calls).toEqual([[policyUrl]]);
    expect(screen.getByText(`Could not open ${policyUrl}`)).toBeVisible();
  });
});
