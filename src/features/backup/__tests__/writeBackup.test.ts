import { createSampleData } from '../../../../dev/sampleData';
import { createBackupText, ignoreProgress } from '../../../../test/support/backup';
import { createReminderAt, createView, listViews, NOW } from '../../../../test/support/builders';
import { openStoreWith } from '../../../../test/support/store';
import { writeBackup } from '../writeBackup';

test.each([0, 1, 400, 401])(
  'a backup of %i Views is one versioned JSON document',
  async (viewCount) => {
    const data = createSampleData({ viewCount });

    expect(JSON.parse(await createBackupText(data))).toMatchObject({
      format: 'stillstep-backup',
      version: 1,
      createdAt: NOW.isoTime,
      views: listViews(data),
    });
  },
);

test('a backup holds no entitlement, notification id or unsaved text', async () => {
  const records = {
    reminders: [createReminderAt(8, { scheduledIds: ['notification-1'] })],
    stepDraft: { view: createView('draft'), source: 'feed', text: 'Unsaved text' },
  };

  const text = await createBackupText(createSampleData({ premium: true, records }));

  expect(text).not.toMatch(/premium|entitlement|scheduledIds|notification-1|Unsaved text/);
});

test.each([
  ['a write to the file', (services) => services.files.setFailure('append', true)],
  ['a read of an old page', (services) => services.storage.setReadFailure(true)],
])('the incomplete file is deleted when %s fails', async (_name, injectFailure) => {
  const { store, services } = await openStoreWith(createSampleData());
  const file = await services.files.createFile('backup.json');
  injectFailure(services);

  await expect(writeBackup(store, file, NOW.isoTime, ignoreProgress)).rejects.toThrow('failure');

  expect(services.files.savedFiles.size).toBe(0);
});
