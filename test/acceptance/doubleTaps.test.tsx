import {
  doubleTapButton,
  draftStep,
  pressButton,
  pressControl,
  swipeRow,
} from '../support/actions';
import { getButton, getHeading, getStoredRecord, listStoredViews } from '../support/queries';
import { launchApp } from '../support/renderApp';
import { DAILY_REMINDER, STEP_TEXT, STEP_VIEW, TIMER_OFF } from '../support/scenarios';

describe('a double tap', () => {
  test('on a link opens its screen once', async () => {
    await launchApp();

    await doubleTapButton('Settings');
    await pressButton('Back');

    expect(getButton('Next step')).toBeOnTheScreen();
  });

  test.each([
    ['Themes', 'Back'],
    ['Premium', 'Close'],
  ])('in %s on %s closes one screen', async (screenName, buttonName) => {
    await launchApp();
    await pressButton('Settings', screenName);

    await doubleTapButton(buttonName);

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('on Back above the Feed returns to the Feed', async () => {
    await launchApp();
    await pressButton('History');

    await doubleTapButton('Back');

    expect(getButton('Next step')).toBeOnTheScreen();
  });

  test('on a rating earns its XP once', async () => {
    await launchApp({ records: TIMER_OFF });

    await doubleTapButton('Rate +2');

    expect(getStoredRecord('progress').xp).toBe(8);
  });

  test('on the step sheet’s Save stores one step', async () => {
    await launchApp();
    await draftStep(STEP_TEXT);

    await doubleTapButton('Save');

    expect(listStoredViews()).toMatchObject([{ nextStep: STEP_TEXT }]);
    expect(getStoredRecord('progress').xp).toBe(5);
  });

  test('on Undo restores one View', async () => {
    await launchApp({ views: [STEP_VIEW] });
    await pressButton('History');
    await swipeRow(STEP_VIEW.id);

    await doubleTapButton('Undo');

    expect(listStoredViews()).toEqual([STEP_VIEW]);
  });

  test('on "Start reflecting" creates one reminder', async () => {
    await launchApp({ entries: {} });
    await pressButton('Skip', 'Continue');
    await pressControl('switch', 'Daily reminder');

    await doubleTapButton('Start reflecting');

    expect(getStoredRecord('reminders')).toHaveLength(1);
  });

  test('on a reminder’s Delete closes only the editor', async () => {
    await launchApp(DAILY_REMINDER);
    await pressButton('Settings', 'Reminders', /^Edit reminder/, 'Delete reminder');

    await doubleTapButton('Delete');

    expect(getHeading('Reminders')).toBeOnTheScreen();
  });

  test('on Subscribe starts one purchase', async () => {
    const { billing } = await launchApp();
    const purchase = jest.spyOn(billing, 'purchase');
    await pressButton('Settings', 'Premium');

    await doubleTapButton('Subscribe');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('on "Share image" opens one share sheet', async () => {
    const { sharing } = await launchApp();
    await pressButton('Share');

    await doubleTapButton('Share image');

    expect(sharing.sharedImageUris).toHaveLength(1);
  });

  test('on "Save a backup" writes one file', async () => {
    const { files } = await launchApp();
    await pressButton('Settings', 'Backup');

    await doubleTapButton('Save a backup');

    expect(files.savedFiles.size).toBe(1);
  });
});
