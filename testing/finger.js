import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { button, wait } from './phone';

// The responder events that a finger makes, so that React Native's own press logic runs.
const touch = { persist() {}, nativeEvent: { touches: [] }, currentTarget: { measure() {} } };

export const control = (nameOrId) => screen.queryByTestId(nameOrId) ?? button(nameOrId);

export function fingerDown(nameOrId) {
  act(() => void control(nameOrId).props.onResponderGrant(touch));
}

export async function fingerUp(nameOrId) {
  act(() => void control(nameOrId).props.onResponderRelease(touch));
  await wait();
}

export async function tap(nameOrId) {
  fingerDown(nameOrId);
  await fingerUp(nameOrId);
}

/** Taps the large pie at a fraction of a turn from twelve o'clock; a `reach` of 1 is its rim. */
export function tapPie(turn, reach = 0.6) {
  const radius = control('pie').findByProps({ 'aria-hidden': true }).props.width / 2;
  const x = radius * (1 + reach * Math.sin(2 * Math.PI * turn));
  const y = radius * (1 - reach * Math.cos(2 * Math.PI * turn));
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y }));
  act(() => fireGestureHandler(getByGestureTestId('pie'), events));
}
