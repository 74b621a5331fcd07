import { createData, createReminderAt } from '../../../../test/support/builders';
import { listEnabledThemeIds } from '../../themes/themePrefs';
import { completeOnboarding } from '../completeOnboarding';

test('theme picks give manual mode with those themes', () => {
  const data = completeOnboarding(createData(), ['focus', 'calm'], null);

  expect(data.settings).toMatchObject({ onboarded: true, themeMode: 'manual' });
  expect(listEnabledThemeIds(data)).toEqual(['focus', 'calm']);
});

test('no picks give automatic mode', () => {
  const data = completeOnboarding(createData(), [], null);

  expect(data.settings).toMatchObject({ onboarded: true, themeMode: 'auto' });
});

test('the optional reminder is saved', () => {
  const reminder = createReminderAt(8);

  expect(completeOnboarding(createData(), [], reminder).reminders).toEqual([reminder]);
});
