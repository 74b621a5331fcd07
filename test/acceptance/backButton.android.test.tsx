import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { lifecycle } from '../../src/services/device/lifecycle';
import { draftStep, pressButton, tapNotification } from '../support/actions';
import { getButton, getHeading, queryHeading } from '../support/queries';
import { createAppServices, renderApp, runAction, type AppOptions } from '../support/renderApp';
import { STEP_TEXT } from '../support/scenarios';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

/** Uses the device's subscription, so that the app and the navigator share one order of listeners. */
function launchWithBackButton(options?: AppOptions) {
  const services = createAppServices(options);
  services.lifecycle.subscribeToBackButton = lifecycle.subscribeToBackButton;
  return renderApp(services);
}

function pressBackButton() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('the back button', () => {
  test('closes one screen', async () => {
    await launchWithBackButton();
    await pressButton('Settings', 'Themes');

    await pressBackButton();

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('leaves the app from the Feed', async () => {
    await launchWithBackButton();

    await pressBackButton();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test.each([
    { buttonNames: ['History', 'Theme'], title: 'History' },
    { buttonNames: ['Settings', 'Erase all data'], title: 'Settings' },
    { buttonNames: ['Settings', 'Themes', 'Reset learning'], title: 'Themes' },
  ])('closes a sheet or dialog before $title', async ({ buttonNames, title }) => {
    await launchWithBackButton();
    await pressButton(...buttonNames);

    await pressBackButton();

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test('asks before it discards a typed step, and then closes only the question', async () => {
    await launchWithBackButton();
    await draftStep(STEP_TEXT);

    await pressBackButton();
    expect(getButton('Discard')).toBeOnTheScreen();

    await pressBackButton();
    expect(screen.getByLabelText('Your next step')).toHaveDisplayValue(STEP_TEXT);
  });

  test('closes the Card Detail of a reminder, not a sheet left open below it', async () => {
    await launchWithBackButton();
    await pressButton('Right now');
    await tapNotification('focus-002');

    await pressBackButton();

    expect(queryHeading('Card')).toBeNull();
  });

  test('steps back through Onboarding and then leaves the app', async () => {
    await launchWithBackButton({ entries: {} });
    await pressButton('Continue');

    await pressBackButton();
    expect(getHeading('First, pause')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();

    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('does not interrupt a backup', async () => {
    const { storage } = await launchWithBackButton({ viewCount: 300 });
    storage.setReadDelay(500);
    await pressButton('Settings', 'Backup', 'Save a backup');

    await pressBackButton();

    expect(screen.getByRole('progressbar', { name: 'Saving your backup' })).toBeOnTheScreen();
  });
});
