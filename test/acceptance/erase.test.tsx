import { screen } from '@testing-library/react-native';

import {
  completeOnboarding,
  eraseAllData,
  pressButton,
  resumeApp,
  swipeRow,
  typeText,
} from '../support/actions';
import {
  getButton,
  getHeading,
  getProgressHeader,
  getStoredRecord,
  listScheduled,
  queryButton,
  queryHistoryRows,
} from '../support/queries';
import { advanceTime, launchApp } from '../support/renderApp';
import { DAILY_REMINDER, STEP_VIEW, TIMER_OFF } from '../support/scenarios';

describe('the erase dialog', () => {
  test.each(['', 'erase', 'ERASED'])('keeps Erase disabled for "%s"', async (text) => {
    await launchApp();
    await pressButton('Settings', 'Erase all data');

    await typeText('Type ERASE to confirm', text);

    expect(getButton('Erase')).toBeDisabled();
  });

  test('says that erasing does not cancel a subscription', async () => {
    await launchApp();

    await pressButton('Settings', 'Erase all data');

    expect(screen.getByText(/does not cancel a subscription/)).toBeOnTheScreen();
  });

  test('offers a backup first', async () => {
    await launchApp();

    await pressButton('Settings', 'Erase all data', 'Save a backup first');

    expect(getHeading('Backup')).toBeOnTheScreen();
  });
});

describe('erasing', () => {
  test('removes delivered notifications and temporary files', async () => {
    const { notifier, sharing } = await launchApp(DAILY_REMINDER);
    notifier.deliver(listScheduled()[0].id);
    await pressButton('Share', 'Share image', 'Back', 'Settings');

    await eraseAllData();

    expect(notifier.getState().delivered).toEqual([]);
    expect(sharing.temporaryUris).toEqual([]);
  });

  test('removes the entitlement, which is verified again after Onboarding', async () => {
    const { storage } = await launchApp({ premium: true });
    await pressButton('Settings');

    await eraseAllData();
    await resumeApp();
    expect(storage.getSnapshot()).toEqual({});

    await completeOnboarding();
    expect(getStoredRecord('entitlement').premium).toBe(true);
  });

  test('drops the writes that are still queued', async () => {
    const { storage } = await launchApp({ records: TIMER_OFF });
    storage.setWriteDelay(100);
    await pressButton('Rate +3', 'Favorite', 'Settings');

    await eraseAllData();
    await advanceTime(3000);

    expect(getHeading('First, pause')).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual({});
  });

  test('leaves nothing that an earlier Undo can bring back', async () => {
    const { storage } = await launchApp({ views: [STEP_VIEW] });
    await pressButton('History');
    await swipeRow(STEP_VIEW.id);
    await pressButton('Back', 'Settings');

    await eraseAllData();

    expect(queryButton('Undo')).toBeNull();
    expect(storage.getSnapshot()).toEqual({});
  });

  test('starts the user again with no history or XP', async () => {
    await launchApp({ viewCount: 20 });
    await pressButton('Settings');

    await eraseAllData();
    await completeOnboarding();

    expect(getProgressHeader()).toHaveAccessibleName('Streak 0 days, 0 XP');
    await pressButton('History');
    expect(queryHistoryRows()).toEqual([]);
  });
});
