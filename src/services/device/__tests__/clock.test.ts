import { getCalendars, getLocales } from 'expo-localization';

import { clock } from '../clock';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function setDeviceRegion(locale, calendar) {
  jest.mocked(getLocales).mockReturnValue([locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

afterEach(() => jest.useRealTimers());

it('combines English with the region of a device in another language', () => {
  setDeviceRegion(
    { languageTag: 'de-DE', regionCode: 'DE' },
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
  );
  expect(clock.getRegion()).toEqual({
    languageTag: 'en-DE',
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

it('uses defaults for the values that the device does not report', () => {
  setDeviceRegion(
    { regionCode: null },
    { timeZone: null, uses24hourClock: null, firstWeekday: null },
  );
  expect(clock.getRegion()).toEqual({
    languageTag: 'en',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

it("uses the engine's time zone when Intl rejects the device's", () => {
  setDeviceRegion({}, { timeZone: 'Unknown/Zone' });
  expect(clock.getRegion().timeZone).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone);
});

it('reads the time zone again at each call', () => {
  setDeviceRegion({}, { timeZone: 'Europe/Berlin' });
  clock.getRegion();
  setDeviceRegion({}, { timeZone: 'America/New_York' });
  expect(clock.getRegion().timeZone).toBe('America/New_York');
});

it('follows the device clock in getTime', () => {
  jest.useFakeTimers({ now: 5000 });
  expect(clock.getTime()).toBe(5000);
});

it('ignores a change of the device clock in getMonotonicTime', () => {
  jest.useFakeTimers({ now: 5000 });
  const startTime = clock.getMonotonicTime();
  jest.setSystemTime(0);
  jest.advanceTimersByTime(250);
  expect(clock.getMonotonicTime() - startTime).toBe(250);
});
