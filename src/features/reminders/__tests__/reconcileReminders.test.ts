import { createData, createReminderAt, PREMIUM } from '../../../../test/support/builders';
import { openStoreWith } from '../../../../test/support/store';
import { findCard } from '../../../data/cardLibrary';
import { reconcileReminders } from '../reconcileReminders';
import { saveReminder } from '../reminders';

async function setUpReminders(...reminders) {
  const { store, services } = await openStoreWith(createData({ reminders, entitlement: PREMIUM }));
  const { notifier } = services;
  return {
    store,
    notifier,
    reconcile: () => reconcileReminders(store, services),
    listSlots: () => notifier.getScheduled().map((item) => [item.weekday, item.hour, item.minute]),
  };
}

test('schedules one notification for each weekday of each enabled reminder', async () => {
  const { reconcile, listSlots } = await setUpReminders(
    createReminderAt(8, { weekdays: [0, 6] }),
    createReminderAt(12, { enabled: false }),
    createReminderAt(20, { weekdays: [3], minute: 30 }),
  );

  await reconcile();

  expect(listSlots()).toEqual([
    [0, 8, 0],
    [6, 8, 0],
    [3, 20, 30],
  ]);
});

test('uses the text of the card as the body', async () => {
  const { reconcile, notifier } = await setUpReminders(createReminderAt(8, { weekdays: [1] }));

  await reconcile();

  const [{ body, cardId }] = notifier.getScheduled();
  expect(body).toBe(findCard(cardId).text);
});

test('stores the scheduled ids', async () => {
  const { reconcile, notifier, store } = await setUpReminders(createReminderAt(8));

  await reconcile();

  expect(store.getData().reminders[0].scheduledIds).toEqual(await notifier.getScheduledIds());
});

test('leaves no duplicate after repeated runs', async () => {
  const { reconcile, listSlots } = await setUpReminders(
    createReminderAt(8, { weekdays: [1, 2, 3, 4, 5, 6] }),
  );

  for (let runIndex = 0; runIndex < 5; runIndex += 1) await reconcile();

  expect(listSlots()).toHaveLength(6);
});

test('selects other cards at each run', async () => {
  const { reconcile, notifier } = await setUpReminders(createReminderAt(8));
  await reconcile();
  const previousBodies = notifier.getScheduled().map((item) => item.body);

  await reconcile();

  expect(notifier.getScheduled().map((item) => item.body)).not.toEqual(previousBodies);
});

test('replaces the notifications of an edited reminder', async () => {
  const reminder = createReminderAt(8, { weekdays: [1, 3] });
  const { reconcile, listSlots, store } = await setUpReminders(reminder);
  await reconcile();

  store.update((data) => saveReminder(data, { ...reminder, hour: 9, minute: 15 }));
  await reconcile();

  expect(listSlots()).toEqual([
    [1, 9, 15],
    [3, 9, 15],
  ]);
});

test('rebuilds a schedule that the system lost', async () => {
  const { reconcile, listSlots } = await setUpReminders(
    createReminderAt(8, { weekdays: [1], scheduledIds: ['lost'] }),
  );

  await reconcile();

  expect(listSlots()).toEqual([[1, 8, 0]]);
});

test('leaves a reminder enabled but inactive without permission', async () => {
  const { reconcile, notifier, store } = await setUpReminders(createReminderAt(8));
  await reconcile();

  notifier.setPermission('denied');
  await reconcile();

  expect(store.getData().reminders).toEqual([createReminderAt(8)]);
});

test('rejects and marks the reminder inactive when scheduling fails', async () => {
  const { reconcile, notifier, store } = await setUpReminders(createReminderAt(8));
  await reconcile();
  jest.spyOn(notifier, 'scheduleWeekly').mockRejectedValue(new Error('scheduling failed'));

  await expect(reconcile()).rejects.toThrow('scheduling failed');

  expect(store.getData().reminders).toEqual([createReminderAt(8)]);
});

test('keeps an edit that is made during a run', async () => {
  const { reconcile, store } = await setUpReminders(createReminderAt(8));

  const reconciliation = reconcile();
  store.update((data) => saveReminder(data, createReminderAt(20)));
  await reconciliation;

  expect(store.getData().reminders.map((reminder) => reminder.hour)).toEqual([8, 20]);
});
