import { fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { draftStep, pressButton } from '../support/actions';
import { getButton, getReservedSpace, getRowName } from '../support/queries';
import { launchApp, runAction } from '../support/renderApp';
import { STEP_TEXT, STEP_VIEW } from '../support/scenarios';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;

async function showKeyboard() {
  const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await runAction(() => {
    for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
      const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: WINDOW } };
      fireEvent(view.children[0] as ReactTestInstance, 'layout', layoutEvent);
    }
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    DeviceEventEmitter.emit(eventName, { endCoordinates });
  });
}

test.each([
  { name: 'the step sheet', buttonNames: ['Next step'], controlName: 'Save' },
  { name: 'the erase dialog', buttonNames: ['Settings', 'Erase all data'], controlName: 'Erase' },
  { name: 'History', buttonNames: ['History'], controlName: getRowName(STEP_VIEW.cardId) },
  { name: 'a toast', buttonNames: ['Done'], controlName: 'Undo' },
])('$name rises above the keyboard', async ({ buttonNames, controlName }) => {
  await launchApp({ views: [STEP_VIEW] });
  await pressButton(...buttonNames);

  await showKeyboard();

  expect(getReservedSpace(getButton(controlName), 'Bottom')).toBeGreaterThanOrEqual(
    KEYBOARD_HEIGHT,
  );
});

test('the step field opens the keyboard by itself', async () => {
  await launchApp();

  await pressButton('Next step');

  expect(screen.getByLabelText('Your next step')).toHaveProp('autoFocus', true);
});

test('a History row takes the first tap while the keyboard is open', async () => {
  await launchApp({ views: [STEP_VIEW] });

  await pressButton('History');

  expect(screen.UNSAFE_getByType(FlatList).props.keyboardShouldPersistTaps).toBe('handled');
});

test('a dialog closes the keyboard that would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await launchApp();
  await draftStep(STEP_TEXT);
  dismissKeyboard.mockClear();

  await pressButton('Cancel');

  expect(dismissKeyboard).toHaveBeenCalled();
});
