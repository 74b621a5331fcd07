import { screen } from '@testing-library/react-native';

import {
  draftStep,
  enterBackground,
  finishTimer,
  pressButton,
  pressControl,
  resumeApp,
  saveStep,
  swipeUp,
  typeText,
} from '../support/actions';
import { createView } from '../support/builders';
import {
  getButton,
  getDisplayedCard,
  getRowName,
  getStoredRecord,
  listStoredViews,
} from '../support/queries';
import { advanceTime, launchApp, relaunchApp } from '../support/renderApp';
import { STEP_TEXT, STEP_VIEW } from '../support/scenarios';

const STEP_FIELD = 'Your next step';

describe('the step sheet', () => {
  const LONGEST_STEP = `${'a'.repeat(139)}🙂`;

  test('saves 139 letters and an emoji whole', async () => {
    await launchApp();
    await draftStep(` ${LONGEST_STEP} `);
    expect(screen.getByText('140 / 140')).toBeOnTheScreen();

    await pressButton('Save');

    expect(listStoredViews()).toMatchObject([{ nextStep: LONGEST_STEP }]);
  });

  test('disables Save above 140 characters and truncates nothing', async () => {
    await launchApp();

    await draftStep(`${LONGEST_STEP}b`);

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByLabelText(STEP_FIELD)).toHaveDisplayValue(`${LONGEST_STEP}b`);
    expect(screen.getByLabelText(STEP_FIELD)).not.toHaveProp('maxLength');
  });

  test('takes blank text for no step', async () => {
    await launchApp();

    await saveStep(' \n ');

    expect(listStoredViews()).toEqual([]);
  });

  test('asks before it discards typed text', async () => {
    await launchApp();
    await draftStep(STEP_TEXT);

    await pressButton('Cancel', 'Keep editing');

    expect(screen.getByLabelText(STEP_FIELD)).toHaveDisplayValue(STEP_TEXT);
  });

  test('does not restore discarded text at the next launch', async () => {
    await launchApp();
    await draftStep(STEP_TEXT);
    await pressButton('Cancel', 'Discard');

    await relaunchApp();

    expect(screen.queryByLabelText(STEP_FIELD)).toBeNull();
  });
});

describe('a typed step after the process is killed', () => {
  test('is restored, and saved on its own View', async () => {
    await launchApp();
    await finishTimer();
    const [view] = listStoredViews();
    await draftStep(STEP_TEXT);
    await enterBackground();

    await relaunchApp('2027-02-01T09:00:00Z');
    expect(screen.getByLabelText(STEP_FIELD)).toHaveDisplayValue(STEP_TEXT);
    await pressButton('Save');

    expect(listStoredViews()).toMatchObject([{ id: view.id, nextStep: STEP_TEXT }]);
  });

  test('returns with its card when the timer had not ended', async () => {
    await launchApp();
    const card = getDisplayedCard();
    await draftStep(STEP_TEXT);
    await enterBackground();

    await relaunchApp();
    await pressButton('Save');

    expect(getDisplayedCard()).toBe(card);
    expect(listStoredViews()).toMatchObject([{ cardId: card.id, nextStep: STEP_TEXT }]);
  });

  test('returns above Card Detail when it was typed there', async () => {
    await launchApp({ views: [createView('old', { localDate: '2026-11-03' })] });
    await pressButton('History', getRowName('calm-001'), 'Add a next step');
    await typeText(STEP_FIELD, STEP_TEXT);

    await relaunchApp();
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: `Step: ${STEP_TEXT}` })).toBeOnTheScreen();
    expect(listStoredViews()).toContainEqual(
      expect.objectContaining({ cardId: 'calm-001', nextStep: STEP_TEXT }),
    );
  });

  test('takes the date of the relaunch when its View was not stored', async () => {
    await launchApp();
    await pressButton('Next step');
    await typeText(STEP_FIELD, STEP_TEXT);

    await relaunchApp('2027-01-20T09:00:00Z');
    await pressButton('Save');

    expect(listStoredViews()).toMatchObject([{ localDate: '2027-01-20', nextStep: STEP_TEXT }]);
  });
});

describe('the offer of an earlier step', () => {
  function queryOffer() {
    return screen.queryByText(/^Your step: /);
  }

  test('includes a step added in Card Detail to a card seen long ago', async () => {
    await launchApp({ views: [createView('old', { localDate: '2026-11-03' })] });
    await pressButton('History', getRowName('calm-001'), 'Add a next step');
    await typeText(STEP_FIELD, STEP_TEXT);
    await pressButton('Save');

    await relaunchApp('2027-01-12T09:00:00Z');

    expect(queryOffer()).toHaveTextContent(`Your step: ${STEP_TEXT}`);
  });

  test('is the newest open step', async () => {
    const views = [
      createView('older', { localDate: '2027-01-08', nextStep: 'Older' }),
      createView('newer', { localDate: '2027-01-09', nextStep: 'Newer' }),
      createView('done', { localDate: '2027-01-10', nextStep: 'Finished', stepStatus: 'done' }),
    ];

    await launchApp({ views });

    expect(queryOffer()).toHaveTextContent('Your step: Newer');
  });

  test('reaches into the previous month', async () => {
    const view = { ...STEP_VIEW, localDate: '2027-01-30' };

    await launchApp({ views: [view], time: '2027-02-02T09:00:00Z' });

    expect(queryOffer()).toHaveTextContent(`Your step: ${STEP_TEXT}`);
  });

  test('leaves out a step older than 7 days', async () => {
    await launchApp({ views: [createView('old', { localDate: '2027-01-03', nextStep: 'Old' })] });

    expect(queryOffer()).toBeNull();
  });

  test('waits for a later visit', async () => {
    await launchApp();
    await advanceTime(1000);
    await saveStep(STEP_TEXT);
    await resumeApp();
    expect(queryOffer()).toBeNull();

    await resumeApp('2027-01-11T15:00:00Z');

    expect(queryOffer()).toHaveTextContent(`Your step: ${STEP_TEXT}`);
  });

  test('does not block the card', async () => {
    await launchApp({ views: [STEP_VIEW] });
    const card = getDisplayedCard();

    await finishTimer();
    await swipeUp();

    expect(getDisplayedCard()).not.toBe(card);
  });

  test.each([
    ['Done', 'done'],
    ['Let go', 'dismissed'],
  ])('"%s" closes the step and earns no XP', async (buttonName, stepStatus) => {
    await launchApp({ views: [STEP_VIEW] });
    const progress = getStoredRecord('progress');

    await pressButton(buttonName);

    expect(queryOffer()).toBeNull();
    expect(listStoredViews()).toMatchObject([{ stepStatus }]);
    expect(getStoredRecord('progress')).toEqual(progress);
  });

  test('Undo reopens the step', async () => {
    await launchApp({ views: [STEP_VIEW] });

    await pressButton('Let go', 'Undo');

    expect(listStoredViews()).toMatchObject([{ stepStatus: 'open' }]);
  });

  test('"Later" hides it until the next visit', async () => {
    await launchApp({ views: [STEP_VIEW] });

    await pressButton('Later');
    expect(queryOffer()).toBeNull();

    await resumeApp('2027-01-11T15:00:00Z');
    expect(queryOffer()).toBeOnTheScreen();
  });

  test('ends when the step is marked done in History', async () => {
    await launchApp({ views: [STEP_VIEW] });
    await pressButton('History');

    await pressControl('checkbox', `Step: ${STEP_TEXT}`);
    await pressButton('Back');

    expect(queryOffer()).toBeNull();
    expect(listStoredViews()).toMatchObject([{ stepStatus: 'done' }]);
  });
});
