import { fireEvent, screen } from '@testing-library/react-native';
import { State, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TIME_PICKER_LABEL } from '../fakes/TimePicker';
import { getButton, getDisplayedCard } from './queries';
import { advanceTime, getServices, runAction } from './renderApp';

export const DEFAULT_TIMER_MS = 8000;

type Name = string | RegExp;
type Drag = Partial<PanGestureHandlerEventPayload>;

/** Presses the control with `role` and `name` that a screen reader can reach. */
export function pressControl(role: string, name: Name): Promise<void> {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

/** Presses each button in turn. */
export async function pressButton(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

/** Delivers two presses before the app can render the result of the first. */
export function doubleTapButton(name: Name): Promise<void> {
  const button = getButton(name);
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function typeText(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(field, text));
}

export function pickTime(time: string): Promise<void> {
  return typeText(TIME_PICKER_LABEL, time);
}

export function dragGesture(testId: string, drag: Drag, endState: State = State.END) {
  const payload = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...drag };
  return runAction(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...payload },
      { state: endState, ...payload },
    ]),
  );
}

export function swipeUp(testId = 'card-swipe', endState?: State): Promise<void> {
  return dragGesture(testId, { translationY: -200 }, endState);
}

/** The cards of the next `count` swipes, with the timer off. */
export async function swipeThroughCards(count: number) {
  const cards = [];
  while (cards.length < count) {
    await swipeUp();
    cards.push(getDisplayedCard());
  }
  return cards;
}

export function swipeRow(viewId: string, endState?: State): Promise<void> {
  return dragGesture(`row-swipe-${viewId}`, { translationX: -200 }, endState);
}

export function finishTimer(): Promise<void> {
  return advanceTime(DEFAULT_TIMER_MS);
}

export async function draftStep(text: string): Promise<void> {
  await pressButton('Next step');
  await typeText('Your next step', text);
}

export async function saveStep(text: string): Promise<void> {
  await draftStep(text);
  await pressButton('Save');
}

export function completeOnboarding(): Promise<void> {
  return pressButton('Skip', 'Continue', 'Start reflecting');
}

/** Confirms the erase dialog from a screen that has an "Erase all data" button. */
export async function eraseAllData(): Promise<void> {
  await pressButton('Erase all data');
  await typeText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase');
}

export function tapNotification(cardId: string): Promise<void> {
  return runAction(() => getServices().notifier.tapNotification(cardId));
}

export function enterBackground(): Promise<void> {
  return runAction(() => getServices().lifecycle.setForeground(false));
}

export function enterForeground(): Promise<void> {
  return runAction(() => getServices().lifecycle.setForeground(true));
}

/** Leaves the app and returns to it, at `time` where given. */
export async function resumeApp(time?: string): Promise<void> {
  await enterBackground();
  if (time) getServices().clock.setTime(time);
  await enterForeground();
}
