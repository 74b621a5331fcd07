import { screen } from '@testing-library/react-native';

import { createSampleEntries } from '../../dev/sampleData';
import { getPageKey, getRecordKey } from '../../src/storage/keys';
import { enterBackground, eraseAllData, pressButton, resumeApp } from '../support/actions';
import { createView } from '../support/builders';
import {
  countAnnouncements,
  getButton,
  getHeading,
  getProgressHeader,
  listStoredViews,
} from '../support/queries';
import {
  advanceTime,
  createAppServices,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { STEP_TEXT, STEP_VIEW, TIMER_OFF } from '../support/scenarios';

const WRITE_FAILURE_PATTERN = /Couldn’t save/;
const PROGRESS_KEY = getRecordKey('progress');

describe('a failed write', () => {
  async function rateWithFailingWrites() {
    const services = await launchApp({ records: TIMER_OFF });
    services.storage.setWriteFailure(true);
    await pressButton('Rate +2');
    return services;
  }

  test('shows a toast and keeps the change in memory', async () => {
    await rateWithFailingWrites();

    expect(screen.getByText(WRITE_FAILURE_PATTERN)).toBeOnTheScreen();
    expect(getButton('Rate +2')).toBeSelected();
  });

  test('is retried with the newest state', async () => {
    const { storage } = await rateWithFailingWrites();
    await pressButton('Rate +3');

    storage.setWriteFailure(false);
    await advanceTime(2000);

    expect(listStoredViews()).toMatchObject([{ rating: 3 }]);
  });

  test('is written at the next backgrounding after its retry failed too', async () => {
    const { storage } = await rateWithFailingWrites();
    await advanceTime(2000);
    storage.setWriteFailure(false);
    await advanceTime(2000);
    expect(listStoredViews()).toMatchObject([{ rating: null }]);

    await enterBackground();

    expect(listStoredViews()).toMatchObject([{ rating: 2 }]);
  });
});

describe('a failed read at launch', () => {
  async function launchWithFailingRead() {
    const services = createAppServices({ views: [STEP_VIEW] });
    services.storage.setReadFailure((key) => key === PROGRESS_KEY);
    return renderApp(services);
  }

  test('shows the recovery screen and writes nothing', async () => {
    const { storage } = await launchWithFailingRead();

    await resumeApp();

    expect(getHeading('Couldn’t open your data')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('"Try again" opens the data once it is readable', async () => {
    const { storage } = await launchWithFailingRead();
    await pressButton('Try again');
    storage.setReadFailure(false);

    await pressButton('Try again');

    expect(getProgressHeader()).toHaveAccessibleName('Streak 1 day, 10 XP');
  });

  test('Erase leads to Onboarding', async () => {
    const services = createAppServices({ views: [STEP_VIEW] });
    await services.storage.setItem(PROGRESS_KEY, 'x'.repeat(3_000_000));
    await renderApp(services);

    await eraseAllData();

    expect(getHeading('First, pause')).toBeOnTheScreen();
    expect(services.storage.getSnapshot()).toEqual({});
  });
});

test('a failed read of older history can be retried', async () => {
  const services = createAppServices({ views: [createView('old', { localDate: '2026-05-01' })] });
  services.storage.setReadFailure((key) => key.includes('2026-05'));
  await renderApp(services);
  await pressButton('History');
  expect(screen.queryByText('Cards you reflect on will appear here.')).toBeNull();

  services.storage.setReadFailure(false);
  await pressButton('Try again');

  expect(getHeading('May 1, 2026')).toBeOnTheScreen();
});

describe('a damaged value', () => {
  const DAMAGED_TEXT = '{"version":1,"data":{"xp":';
  const entries = { ...createSampleEntries({ views: [STEP_VIEW] }), [PROGRESS_KEY]: DAMAGED_TEXT };

  test('is copied to another key while the valid records load', async () => {
    const { storage } = await launchApp({ entries });

    await pressButton('OK', 'History');

    expect(Object.values(storage.getSnapshot())).toContain(DAMAGED_TEXT);
    expect(screen.getByText(STEP_TEXT)).toBeOnTheScreen();
  });

  test('is reported once', async () => {
    await launchApp({ entries });
    await pressButton('OK');

    await relaunchApp();

    expect(countAnnouncements('Some data was damaged')).toBe(1);
  });
});

describe('a newer format', () => {
  const NEWER_VALUE = JSON.stringify({ version: 99, data: {} });

  test('asks for an update and writes nothing', async () => {
    const entries = { ...createSampleEntries({ viewCount: 5 }), [PROGRESS_KEY]: NEWER_VALUE };
    const { storage } = await launchApp({ entries });

    await resumeApp();

    expect(getHeading('Please update Stillstep')).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual(entries);
  });

  test('in an older page asks for an update when History reaches it', async () => {
    const pageKey = getPageKey('2026-05/0');
    const entries = { ...createSampleEntries({ viewCount: 30 }), [pageKey]: NEWER_VALUE };
    const { storage } = await launchApp({ entries });

    await pressButton('History');

    expect(getHeading('Please update Stillstep')).toBeOnTheScreen();
    expect(storage.getSnapshot()[pageKey]).toBe(NEWER_VALUE);
  });
});
