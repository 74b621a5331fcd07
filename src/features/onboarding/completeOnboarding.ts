import type { ThemeId } from '../../data/themes';
import type { Reminder, UserData } from '../../storage/records';
import { saveReminder } from '../reminders/reminders';
import { updateSettings } from '../settings/settings';
import { setManualThemes } from '../themes/themePrefs';

/** Theme picks give manual mode; none give automatic mode. */
export function completeOnboarding(
  data: UserData,
  themeIds: readonly ThemeId[],
  reminder: Reminder | null,
): UserData {
  const themed = setManualThemes(data, themeIds);
  return updateSettings(reminder ? saveReminder(themed, reminder) : themed, {
    onboarded: true,
    themeMode: themeIds.length > 0 ? 'manual' : 'auto',
  });
}
