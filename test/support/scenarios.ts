import type { RecordOverrides } from '../../dev/sampleData';
import type { Settings } from '../../src/storage/records';
import { createManualRecords, createReminderAt, createView } from './builders';

/** Records with which each View completes on display. */
export const TIMER_OFF: RecordOverrides = { settings: { reflectSeconds: 0 } };

export const STEP_TEXT = 'Walk around the block';

/** A View of yesterday with an open step. */
export const STEP_VIEW = createView('step', { localDate: '2027-01-10', nextStep: STEP_TEXT });

/** Manual mode with only `themeId` on. */
export function createSingleThemeRecords(
  themeId: string,
  settings: Partial<Settings> = {},
): RecordOverrides {
  const { themePrefs } = createManualRecords(themeId);
  return { themePrefs, settings: { themeMode: 'manual', ...settings } };
}

/** Launch options of a user with a surprise reminder at 08:00 on every day. */
export const DAILY_REMINDER = { records: { reminders: [createReminderAt(8)] } };
