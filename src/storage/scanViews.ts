import { createTimeSlicer } from '../utils/scheduling';
import type { CardView } from './records';
import type { UserDataStore } from './userDataStore';
import { listMonths, listMonthViews } from './viewPages';

/**
 * Passes the Views to `visitMonth` a month at a time, newest first, reading pages as needed, until
 * it returns 'stop'. `fraction` is the share of the months visited so far.
 */
export async function scanViews(
  store: UserDataStore,
  visitMonth: (views: CardView[], fraction: number) => 'continue' | 'stop',
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const months = listMonths(store.getData().viewPages);
  for (const [index, month] of months.entries()) {
    await store.loadMonth(month);
    const views = listMonthViews(store.getData().viewPages, month);
    if (visitMonth(views, (index + 1) / months.length) === 'stop') return;
    await yieldIfDue();
  }
}
