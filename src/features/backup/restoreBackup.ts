import type { CardView, UserData } from '../../storage/records';
import { scanViews } from '../../storage/scanViews';
import type { UserDataStore } from '../../storage/userDataStore';
import { fillPages, updateView } from '../../storage/viewPages';
import { getMonth, type LocalMonth } from '../../utils/localDate';
import { createTimeSlicer } from '../../utils/scheduling';
import type { Backup, ProgressListener } from './backupFormat';
import { mergeRecords } from './mergeRecords';

const VIEWS_PER_BATCH = 1000;
/** Each store update copies and compares the whole page table, so months share one. */
const MONTHS_PER_UPDATE = 12;

async function groupViewsByMonth(views: readonly CardView[]): Promise<Map<LocalMonth, CardView[]>> {
  const yieldIfDue = createTimeSlicer();
  const viewsByMonth = new Map<LocalMonth, CardView[]>();
  for (let offset = 0; offset < views.length; offset += VIEWS_PER_BATCH) {
    for (const view of views.slice(offset, offset + VIEWS_PER_BATCH)) {
      const month = getMonth(view.localDate);
      const monthViews = viewsByMonth.get(month) ?? [];
      monthViews.push(view);
      viewsByMonth.set(month, monthViews);
    }
    await yieldIfDue();
  }
  return viewsByMonth;
}

/** The rating and step of `restored`, where `local` never had one. */
function getMissingFields(local: CardView, restored: CardView): Partial<CardView> {
  const { rating, nextStep, stepStatus, stepSavedAt } = restored;
  return {
    ...(local.rating === null && rating !== null && { rating }),
    ...(local.stepSavedAt === null && nextStep !== null && { nextStep, stepStatus, stepSavedAt }),
  };
}

function mergeMonths(
  data: UserData,
  months: readonly [LocalMonth, CardView[]][],
  localViews: ReadonlyMap<string, CardView>,
): UserData {
  let viewPages = data.viewPages;
  for (const restored of months.flatMap(([, views]) => views)) {
    const local = localViews.get(restored.id);
    if (!local) continue;
    const changes = getMissingFields(local, restored);
    if (Object.keys(changes).length > 0) viewPages = updateView(viewPages, local, changes);
  }
  const filledPages = months.map(([month, views]) =>
    fillPages(
      viewPages,
      month,
      views.filter((view) => !localViews.has(view.id)),
    ),
  );
  return { ...data, viewPages: Object.assign({}, viewPages, ...filledPages) };
}

async function requireFlush(store: UserDataStore): Promise<void> {
  if (!(await store.flush())) throw new Error('Restore stopped: a storage write failed.');
}

/**
 * Merges `backup` into the store and returns the number of Views added. Every step only adds and
 * is idempotent, so an interrupted restore is completed by running it again.
 */
export async function restoreBackup(
  store: UserDataStore,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<number> {
  const localViews = new Map<string, CardView>();
  const viewCounts = new Map<string, number>();
  function countView({ cardId }: CardView): void {
    viewCounts.set(cardId, (viewCounts.get(cardId) ?? 0) + 1);
  }

  await scanViews(store, (views, fraction) => {
    for (const view of views) {
      localViews.set(view.id, view);
      countView(view);
    }
    onProgress(fraction / 4);
    return 'continue';
  });

  let addedCount = 0;
  const months = [...(await groupViewsByMonth(backup.views))];
  const yieldIfDue = createTimeSlicer();
  for (let offset = 0; offset < months.length; offset += MONTHS_PER_UPDATE) {
    await yieldIfDue();
    const batch = months.slice(offset, offset + MONTHS_PER_UPDATE);
    const newViews = batch.flatMap(([, views]) => views).filter((view) => !localViews.has(view.id));
    newViews.forEach(countView);
    addedCount += newViews.length;
    store.update((data) => mergeMonths(data, batch, localViews));
    await requireFlush(store);
    onProgress(0.25 + (0.75 * (offset + batch.length)) / months.length);
  }

  store.update((data) => mergeRecords(data, backup, viewCounts));
  await requireFlush(store);
  return addedCount;
}
