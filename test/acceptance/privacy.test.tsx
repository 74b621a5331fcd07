import {
  completeOnboarding,
  eraseAllData,
  finishTimer,
  pressButton,
  saveStep,
  swipeUp,
} from '../support/actions';
import { getHeading } from '../support/queries';
import { launchApp, relaunchApp } from '../support/renderApp';
import { STEP_TEXT } from '../support/scenarios';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

test('a full user journey makes no network call', async () => {
  const networkCall = jest.fn();
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: networkCall, configurable: true });
  }

  const { files, sharing } = await launchApp({ entries: {}, permission: 'undetermined' });
  await completeOnboarding();
  await finishTimer();
  await pressButton('Rate +3', 'Favorite');
  await saveStep(STEP_TEXT);
  await pressButton('Share', 'Share image', 'Back');
  await swipeUp();
  await pressButton('History', /rated \+3$/, 'Back', 'Back', /^Streak/, 'Back');
  await pressButton('Settings', 'Themes', 'Back', 'Appearance', 'Back');
  await pressButton('Reminders', 'Add reminder', 'Save', 'Back');
  await pressButton('Premium', 'Subscribe', 'Terms', 'Back', 'Close');
  await pressButton('Backup', 'Save a backup', 'OK');
  files.setPickedFile([...files.savedFiles.values()][0]);
  await pressButton('Restore', 'Restore', 'OK');
  await relaunchApp('2027-01-12T09:00:00Z');
  await pressButton('Settings');
  await eraseAllData();

  expect(sharing.sharedImageUris).toHaveLength(1);
  expect(getHeading('First, pause')).toBeOnTheScreen();
  expect(networkCall).not.toHaveBeenCalled();
});
