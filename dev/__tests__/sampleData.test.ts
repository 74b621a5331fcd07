import { findCard } from '../../src/data/cardLibrary';
import { completeView, rateView } from '../../src/features/feed/reflection';
import { editStepDraft, openStepDraft, saveStepDraft } from '../../src/features/steps/steps';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createData, listViews } from '../../test/support/builders';
import { openStore, readAllViews } from '../../test/support/store';
import { createSampleData, createSampleEntries } from '../sampleData';

function replayView(data, view) {
  const { cardId, localDate, rating, nextStep } = view;
  const timestamp = { isoTime: view.viewedAt, localDate, localMinutes: view.localMinutes };
  let next = completeView(data, view, view.dwellMs, timestamp);
  if (rating !== null) next = rateView(next, view, findCard(cardId), rating, localDate);
  return saveStepDraft(editStepDraft(openStepDraft(next, view, 'feed'), nextStep ?? ''), timestamp);
}

test('a sample opens whole, without a repair', async () => {
  const entries = createSampleEntries({ viewCount: 1000, viewsPerDay: 10, endDate: '2026-06-30' });
  const { store, events } = await openStore(createFakeServices({ entries }));

  const views = await readAllViews(store);

  expect(views).toHaveLength(1000);
  expect(views[0].localDate).toBe('2026-06-30');
  expect(events).toEqual([]);
});

test('the records of a sample are those that the app derives from its Views', () => {
  const sample = createSampleData({ viewCount: 400, viewsPerDay: 5 });

  const { progress, activeMonths, themePrefs, cardStates } = listViews(sample).reduce(
    replayView,
    createData(),
  );

  expect(sample).toMatchObject({ progress, activeMonths, themePrefs });
  expect(sample.cardStates).toMatchObject(cardStates.map(({ favorite, ...state }) => state));
});

test('the same options give the same sample', () => {
  expect(createSampleEntries({ seed: 7 })).toEqual(createSampleEntries({ seed: 7 }));
});
