import { createData, createReminderAt, NOW, PREMIUM } from '../../../../test/support/builders';
import { applyEntitlement } from '../entitlement';

const LAPSED = { premium: false, productId: null, expiresAt: null };

function applyLapse(reminders) {
  return applyEntitlement(createData({ entitlement: PREMIUM, reminders }), LAPSED, NOW.isoTime);
}

test('the answer of the store is stored with its verification time', () => {
  const answer = { premium: true, productId: 'annual', expiresAt: '2028-01-11T09:00:00.000Z' };

  const data = applyEntitlement(createData(), { ...answer, status: 'purchased' }, NOW.isoTime);

  expect(data.entitlement).toEqual({ ...answer, lastVerifiedAt: NOW.isoTime });
});

test('a past expiry date alone is no lapse', () => {
  const answer = { premium: true, productId: 'annual', expiresAt: '2020-01-01T00:00:00.000Z' };
  const reminders = [createReminderAt(8), createReminderAt(20)];

  const data = applyEntitlement(createData({ reminders }), answer, NOW.isoTime);

  expect(data).toMatchObject({ entitlement: { premium: true }, reminders });
});

describe('a lapse', () => {
  test.each([
    [
      'keeps the lowest time of day enabled and deletes nothing',
      [createReminderAt(20), createReminderAt(7, { minute: 59 }), createReminderAt(8)],
      [false, true, false],
    ],
    [
      'resolves a tie by list order',
      [createReminderAt(8, { id: 'z' }), createReminderAt(8, { id: 'a' })],
      [true, false],
    ],
    [
      'passes over an earlier reminder that is switched off',
      [createReminderAt(6, { enabled: false }), createReminderAt(9), createReminderAt(8)],
      [false, false, true],
    ],
  ])('%s', (_name, reminders, expected) => {
    expect(applyLapse(reminders).reminders.map((reminder) => reminder.enabled)).toEqual(expected);
  });
});
