import { createSampleData } from '../../../../dev/sampleData';
import { createView } from '../../../../test/support/builders';
import { openStoreWith } from '../../../../test/support/store';
import { findFollowUpView } from '../steps';

const TODAY = '2027-01-03';
const VISIT_START = '2027-01-03T08:00:00.000Z';

function createStepView(localDate, stepStatus = 'open') {
  return createView(localDate, { localDate, nextStep: 'Call Dad', stepStatus });
}

test.each([
  [
    'the newest open step',
    [createStepView('2027-01-01'), createStepView('2027-01-02')],
    '2027-01-02',
  ],
  [
    'an older step when newer ones are done or let go',
    [
      createStepView('2026-12-31'),
      createStepView('2027-01-01', 'done'),
      createStepView('2027-01-02', 'dismissed'),
    ],
    '2026-12-31',
  ],
  ['a step from 7 days ago', [createStepView('2026-12-27')], '2026-12-27'],
  ['no step from 8 days ago', [createStepView('2026-12-26')], undefined],
  ['no step that was saved during this visit', [createStepView(TODAY)], undefined],
  ['no View without a step', [createView('plain', { localDate: '2027-01-02' })], undefined],
])('offers %s', async (_name, views, expectedId) => {
  const { store } = await openStoreWith(createSampleData({ views }));

  expect((await findFollowUpView(store, TODAY, VISIT_START))?.id).toBe(expectedId);
});

test('reads no month that is too old to hold a follow-up', async () => {
  const views = ['2026-11-30', '2026-12-20', '2027-01-02'].map((localDate) =>
    createView(localDate, { localDate }),
  );
  const { store, storage } = await openStoreWith(createSampleData({ views }));
  storage.clearLogs();

  await findFollowUpView(store, TODAY, VISIT_START);

  expect(storage.readKeys).toEqual(['stillstep/views/2026-12/0']);
});
