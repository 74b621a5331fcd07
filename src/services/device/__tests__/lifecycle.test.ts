import { AppState, BackHandler } from 'react-native';

import { lifecycle } from '../lifecycle';

function spyOnSubscription(emitter) {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(emitter, 'addEventListener').mockReturnValue({ remove });
  const emit = (eventName, value?) =>
    addEventListener.mock.calls.findLast(([name]) => name === eventName)[1](value);
  return { emit, remove };
}

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('maps the state %s to isForeground %s', (state, expected) => {
  AppState.currentState = state;
  expect(lifecycle.isForeground()).toBe(expected);
});

it('reports one change when the app becomes inactive and then enters the background', () => {
  AppState.currentState = 'active';
  const { emit } = spyOnSubscription(AppState);
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  ['inactive', 'background', 'active'].forEach((state) => emit('change', state));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('removes the AppState subscription', () => {
  const { remove } = spyOnSubscription(AppState);
  lifecycle.subscribeToForeground(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

it('passes the back button to the listener and consumes it', () => {
  const { emit } = spyOnSubscription(BackHandler);
  const listener = jest.fn();
  lifecycle.subscribeToBackButton(listener);
  expect(emit('hardwareBackPress')).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('removes the BackHandler subscription', () => {
  const { remove } = spyOnSubscription(BackHandler);
  lifecycle.subscribeToBackButton(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
