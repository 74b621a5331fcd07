import { createData, createReminderAt, PREMIUM } from '../../../../test/support/builders';
import { canAddReminder, canEnableReminder, deleteReminder, saveReminder } from '../reminders';

function createReminderData(tier, enabledCount, disabledCount) {
  const reminders = Array.from({ length: enabledCount + disabledCount }, (_, index) =>
    createReminderAt(index, { enabled: index < enabledCount }),
  );
  return createData({ reminders, entitlement: { ...PREMIUM, premium: tier === 'premium' } });
}

test.each([
  ['free', 0, 0, true, true],
  ['free', 1, 0, false, false],
  ['free', 0, 1, false, true],
  ['premium', 4, 0, true, true],
  ['premium', 4, 1, false, true],
  ['premium', 5, 0, false, false],
])(
  '%s with %i enabled and %i disabled: can add %s, can enable %s',
  (tier, enabledCount, disabledCount, canAdd, canEnable) => {
    const data = createReminderData(tier, enabledCount, disabledCount);

    expect([canAddReminder(data), canEnableReminder(data)]).toEqual([canAdd, canEnable]);
  },
);

describe('saveReminder', () => {
  test('stores one reminder when it is saved twice', () => {
    const reminder = createReminderAt(8);
    const saved = saveReminder(createReminderData('premium', 0, 0), reminder);

    expect(saveReminder(saved, reminder).reminders).toEqual([reminder]);
  });

  test('refuses a new reminder at the limit', () => {
    const data = createReminderData('free', 0, 1);

    expect(saveReminder(data, createReminderAt(20))).toBe(data);
  });

  test('refuses to enable a reminder at the limit', () => {
    const data = createReminderData('free', 1, 1);

    expect(saveReminder(data, { ...data.reminders[1], enabled: true })).toBe(data);
  });

  test('edits a reminder at the limit', () => {
    const data = createReminderData('free', 1, 2);
    const edited = { ...data.reminders[0], hour: 9, minute: 15 };

    expect(saveReminder(data, edited).reminders).toEqual([edited, ...data.reminders.slice(1)]);
  });
});

test('deleteReminder removes only that reminder', () => {
  const data = createReminderData('premium', 2, 0);

  expect(deleteReminder(data, data.reminders[0].id).reminders).toEqual([data.reminders[1]]);
});
