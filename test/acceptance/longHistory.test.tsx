import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { getPageKey } from '../../src/storage/keys';
import { enterBackground, enterForeground, pressButton } from '../support/actions';
import {
  getButton,
  getDisplayedCard,
  getRowName,
  listStoredViews,
  queryHistoryRows,
} from '../support/queries';
import { advanceTime, createAppServices, launchApp, renderApp } from '../support/renderApp';
import { TIMER_OFF } from '../support/scenarios';

const VIEWPORT = { width: 390, height: 600 };
const ROW_HEIGHT = 120;

function getHistoryList() {
  return screen.UNSAFE_getByType(FlatList);
}

/** Reports the layout of a phone to the list, which then mounts the rows around `offset`. */
async function scrollHistory(offset: number) {
  const list = getHistoryList();
  const contentSize = { ...VIEWPORT, height: list.props.data.length * ROW_HEIGHT };
  const scrollView = within(list).UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  queryHistoryRows().forEach((row, index) => {
    const layout = { ...VIEWPORT, y: index * ROW_HEIGHT, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });
  fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { y: offset }, contentSize, layoutMeasurement: VIEWPORT },
  });
  await advanceTime(1000);
}

describe('a long history', () => {
  test('of 20,000 Views loads whole although a value above 2 MB cannot be read', async () => {
    await launchApp({ viewCount: 20_000, viewsPerDay: 500 });

    await pressButton('Settings', 'Backup', 'Save a backup');

    expect(screen.getByText(/It holds 20,000 reflections/)).toBeOnTheScreen();
  });

  test('survives a backgrounding during slow reads at launch', async () => {
    const services = createAppServices({ viewCount: 50 });
    services.storage.setReadDelay(500);
    await renderApp(services);

    await advanceTime(100);
    await enterBackground();
    await advanceTime(2000);
    await enterForeground();

    expect(getButton('Next step')).toBeOnTheScreen();
    expect(listStoredViews()).toHaveLength(50);
  });

  test('of 10,000 Views mounts under 50 rows', async () => {
    await launchApp({ viewCount: 10_000 });

    await pressButton('History');
    await scrollHistory(0);
    await scrollHistory(4000);

    expect(queryHistoryRows().length).toBeGreaterThan(7);
    expect(queryHistoryRows().length).toBeLessThan(50);
  });

  test('is listed further as the user scrolls', async () => {
    await launchApp({ viewCount: 200 });
    await pressButton('History');
    const initialCount = getHistoryList().props.data.length;

    for (let offset = 0; offset <= initialCount * ROW_HEIGHT; offset += 2 * VIEWPORT.height) {
      await scrollHistory(offset);
    }

    expect(getHistoryList().props.data.length).toBeGreaterThan(initialCount);
  });

  test('of 10,000 Views has one page rewritten by a rating', async () => {
    const { storage } = await launchApp({ viewCount: 10_000, records: TIMER_OFF });
    const card = getDisplayedCard();
    await pressButton('History', new RegExp(`${getRowName(card.id).source}.*9:00 AM$`));
    storage.clearLogs();

    await pressButton('Rate +2');

    expect(storage.writtenKeys.filter((key) => key.startsWith(getPageKey('')))).toHaveLength(1);
  });
});
