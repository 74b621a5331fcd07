import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, tapNotification, typeText } from '../support/actions';
import { createView, listLibraryCards } from '../support/builders';
import {
  getButton,
  getDisplayedCard,
  getRowName,
  getStoredRecord,
  listStoredViews,
  queryButton,
} from '../support/queries';
import { launchApp } from '../support/renderApp';
import { STEP_TEXT, STEP_VIEW } from '../support/scenarios';

const VIEWS = [
  createView('older', { localDate: '2026-11-03', rating: -1, nextStep: STEP_TEXT }),
  createView('newer', { localDate: '2026-12-20', rating: 1 }),
];

async function openCardDetail() {
  await launchApp({ views: VIEWS });
  await pressButton('History', /rated \+1$/);
}

describe('Card Detail', () => {
  test('shows the card, its last rating, its steps and its dates', async () => {
    await openCardDetail();

    expect(getDisplayedCard().id).toBe('calm-001');
    expect(getButton('Rate +1')).toBeSelected();
    expect(screen.getByText(STEP_TEXT)).toBeOnTheScreen();
    expect(getButton('Nov 3, 2026')).toBeOnTheScreen();
    expect(getButton('Dec 20, 2026')).toBeOnTheScreen();
  });

  test('a rating changes the card and only its newest View', async () => {
    await openCardDetail();

    await pressButton('Rate +3');

    expect(getStoredRecord('cardStates')).toMatchObject([{ lastRating: 3 }]);
    expect(listStoredViews().map((view) => view.rating)).toEqual([-1, 3]);
  });

  test('History shows the new rating after going back', async () => {
    await openCardDetail();

    await pressButton('Rate +3', 'Back');

    expect(getButton(/rated \+3$/)).toBeOnTheScreen();
  });

  test('a rating of an unseen card gives no View, XP or streak', async () => {
    await launchApp();
    await tapNotification('calm-001');

    await pressButton('Rate +2');

    expect(getButton('Rate +2')).toBeSelected();
    expect(listStoredViews()).toEqual([]);
    expect(getStoredRecord('progress')).toMatchObject({ xp: 0, currentStreak: 0 });
  });

  test('a step can be edited', async () => {
    await openCardDetail();

    await pressButton(`Edit step: ${STEP_TEXT}`);
    await typeText('Your next step', 'Call Dad');
    await pressButton('Save');

    expect(screen.getByText('Call Dad')).toBeOnTheScreen();
    expect(listStoredViews().map((view) => view.nextStep)).toEqual(['Call Dad', null]);
  });

  test('a step can be removed', async () => {
    await openCardDetail();

    await pressButton(`Edit step: ${STEP_TEXT}`);
    await typeText('Your next step', '');
    await pressButton('Remove step');

    expect(listStoredViews().map((view) => view.nextStep)).toEqual([null, null]);
  });

  test('a step can be marked done', async () => {
    await openCardDetail();

    await pressControl('checkbox', `Step: ${STEP_TEXT}`);

    expect(screen.getByRole('checkbox')).toBeChecked();
    expect(listStoredViews()[0].stepStatus).toBe('done');
  });

  test('a View can be deleted without a gesture', async () => {
    await openCardDetail();

    await pressButton('Nov 3, 2026', 'Remove');

    expect(listStoredViews().map((view) => view.id)).toEqual(['newer']);
  });

  test('a retired card keeps its step and cannot be shared', async () => {
    await launchApp({ views: [{ ...STEP_VIEW, cardId: 'retired-001' }] });

    await pressButton('History', /^This card is no longer available/);

    expect(screen.getByText(STEP_TEXT)).toBeOnTheScreen();
    expect(queryButton('Share')).toBeNull();
  });

  test('a premium card stays readable without premium', async () => {
    const [card] = listLibraryCards('calm', 'premium');
    await launchApp({ views: [createView('premium', { cardId: card.id })] });

    await pressButton('History', getRowName(card.id));

    expect(getDisplayedCard()).toBe(card);
  });
});
