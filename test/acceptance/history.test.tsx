import { screen, within } from '@testing-library/react-native';

import { CARDS } from '../../src/data/cardLibrary';
import {
  finishTimer,
  pressButton,
  pressControl,
  resumeApp,
  swipeRow,
  typeText,
} from '../support/actions';
import { createCardState, createView } from '../support/builders';
import {
  getButton,
  getCardText,
  getHeading,
  getHistoryRow,
  getRowName,
  getStoredRecord,
  listStoredViews,
  queryHistoryRows,
} from '../support/queries';
import { launchApp, type AppOptions } from '../support/renderApp';
import { STEP_TEXT, STEP_VIEW } from '../support/scenarios';

const VIEWS = [
  createView('focus', { cardId: 'focus-001', localDate: '2027-01-05', rating: 2 }),
  createView('favorite', { cardId: 'calm-001', localDate: '2027-01-09', rating: 3 }),
  createView('step', { cardId: 'calm-002', localDate: '2027-01-10', nextStep: 'Visit the Café' }),
  createView('mild', { cardId: 'focus-002', rating: 1 }),
];

async function openHistory(options: AppOptions = { views: VIEWS }) {
  await launchApp(options);
  await pressButton('History');
}

function searchHistory(query: string) {
  return typeText('Search cards and steps', query);
}

function listRowCardIds() {
  return queryHistoryRows().map((row) => {
    const name = within(row).getByRole('button').props.accessibilityLabel;
    return CARDS.find((card) => name.startsWith(card.text))?.id;
  });
}

describe('the list', () => {
  test('has an empty state', async () => {
    await openHistory({});

    expect(screen.getByText('Cards you reflect on will appear here.')).toBeOnTheScreen();
  });

  test('is newest first, under a heading for each day', async () => {
    await openHistory();

    expect(listRowCardIds()).toEqual(['focus-002', 'calm-002', 'calm-001', 'focus-001']);
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Jan 9', 'Jan 5']);
  });

  test('keeps the date of a View after a change of time zone', async () => {
    const { clock } = await launchApp({
      time: '2027-05-10T08:00:00+12:00',
      region: { timeZone: 'Pacific/Auckland' },
    });
    await finishTimer();

    clock.setRegion({ timeZone: 'Europe/London' });
    await resumeApp();
    await pressButton('History');

    expect(getHeading('May 10')).toBeOnTheScreen();
  });

  test('shows the date, rating and step of a retired card', async () => {
    await openHistory({ views: [{ ...STEP_VIEW, cardId: 'retired-001', rating: 2 }] });

    expect(getHeading('Yesterday')).toBeOnTheScreen();
    expect(getButton(/^This card is no longer available/)).toHaveTextContent(/\+2/);
    expect(screen.getByText(STEP_TEXT)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test.each([
    ['Favorites', ['calm-001']],
    ['+2 and up', ['calm-001', 'focus-001']],
    ['Steps', ['calm-002']],
  ])('"%s" shows %j', async (filterName, expectedCardIds) => {
    await openHistory();

    await pressButton(filterName);

    expect(listRowCardIds()).toEqual(expectedCardIds);
  });

  test('a theme shows its cards', async () => {
    await openHistory();

    await pressButton('Theme');
    await pressControl('radio', 'Focus');

    expect(listRowCardIds()).toEqual(['focus-002', 'focus-001']);
  });

  test('"All" removes the filter', async () => {
    await openHistory();

    await pressButton('Steps', 'All');

    expect(queryHistoryRows()).toHaveLength(4);
  });

  test('"+2 and up" uses the rating of each View, not the last one of its card', async () => {
    const earlier = createView('earlier', { localDate: '2027-01-10', rating: 2 });
    await openHistory({ views: [earlier, createView('later', { rating: -1 })] });

    await pressButton('+2 and up');

    expect(getHistoryRow('calm-001')).toHaveAccessibleName(/rated \+2$/);
  });

  test('"Favorites" drops a card that is unfavorited in Card Detail', async () => {
    await openHistory();

    await pressButton('Favorites', getRowName('calm-001'), 'Favorite', 'Back');

    expect(getHeading('No favorites yet')).toBeOnTheScreen();
  });

  test('"Favorites" lists a favorite that has no View', async () => {
    await openHistory({
      views: [],
      records: { cardStates: [createCardState('calm-002', { favorite: true })] },
    });

    await pressButton('Favorites', getRowName('calm-002'));

    expect(getHeading('Card')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds card text in any case', async () => {
    await openHistory();

    await searchHistory(getCardText('calm-001').slice(0, 40).toUpperCase());

    expect(listRowCardIds()).toEqual(['calm-001']);
  });

  test('finds a step without its accents', async () => {
    await openHistory();

    await searchHistory('cafe');

    expect(listRowCardIds()).toEqual(['calm-002']);
  });

  test('combines with the filter', async () => {
    await openHistory();
    await pressButton('+2 and up');

    await searchHistory('cafe');

    expect(getHeading('Nothing found')).toBeOnTheScreen();
  });

  test('reaches the oldest page', async () => {
    const oldest = createView('oldest', { localDate: '2020-03-01', nextStep: 'Buy a xylophone' });
    await openHistory({ views: [oldest, ...VIEWS] });

    await searchHistory('xylophone');

    expect(getHeading('Mar 1, 2020')).toBeOnTheScreen();
  });
});

describe('swiping a row', () => {
  test('deletes its View', async () => {
    await openHistory();

    await swipeRow('step');

    expect(listRowCardIds()).toEqual(['focus-002', 'calm-001', 'focus-001']);
    expect(listStoredViews().map((view) => view.id)).toEqual(['focus', 'favorite', 'mild']);
  });

  test('lowers the seen count and keeps XP, streak, weights, favorite and rating', async () => {
    await openHistory();
    const [progress, themePrefs] = [getStoredRecord('progress'), getStoredRecord('themePrefs')];

    await swipeRow('favorite');

    expect(getStoredRecord('progress')).toEqual(progress);
    expect(getStoredRecord('themePrefs')).toEqual(themePrefs);
    expect(getStoredRecord('cardStates')).toContainEqual(
      expect.objectContaining({ cardId: 'calm-001', seenCount: 0, favorite: true, lastRating: 3 }),
    );
  });

  test('is reverted by Undo', async () => {
    await openHistory();
    const cardStates = getStoredRecord('cardStates');
    await swipeRow('step');

    await pressButton('Undo');

    expect(listRowCardIds()).toEqual(['focus-002', 'calm-002', 'calm-001', 'focus-001']);
    expect(listStoredViews()).toEqual(expect.arrayContaining(VIEWS));
    expect(getStoredRecord('cardStates')).toEqual(cardStates);
  });

  test('deletes the View of a retired card', async () => {
    await openHistory({ views: [createView('retired', { cardId: 'retired-001' })] });

    await swipeRow('retired');

    expect(listStoredViews()).toEqual([]);
  });
});
