import { compareStrings } from '../utils/collections';
import { getMonth, type LocalMonth } from '../utils/localDate';
import type { CardView, ViewOrigin, ViewPages } from './records';

/**
 * A page id is `<month>/<index>`. A View stays in the page that it was added to, so no change
 * needs two pages to be written together.
 */
export const PAGE_SIZE = 250;

export type ViewKey = Pick<ViewOrigin, 'id' | 'localDate'>;

export function listMonthPageIds(pages: ViewPages, month: LocalMonth): string[] {
  return Object.keys(pages).filter((pageId) => pageId.startsWith(month));
}

/** The months that have a page, newest first. */
export function listMonths(pages: ViewPages): LocalMonth[] {
  return [...new Set(Object.keys(pages).map(getMonth))].sort().reverse();
}

/** The Views in the loaded pages of `month`, newest first. */
export function listMonthViews(pages: ViewPages, month: LocalMonth): CardView[] {
  return listMonthPageIds(pages, month)
    .flatMap((pageId) => pages[pageId] ?? [])
    .reverse()
    .sort(
      (first, second) =>
        compareStrings(second.localDate, first.localDate) ||
        compareStrings(second.viewedAt, first.viewedAt),
    );
}

function findPageId(pages: ViewPages, key: ViewKey): string | undefined {
  return listMonthPageIds(pages, getMonth(key.localDate)).find((pageId) =>
    pages[pageId]?.some((view) => view.id === key.id),
  );
}

/** Searches the loaded pages only. */
export function findView(pages: ViewPages, key: ViewKey): CardView | undefined {
  const pageId = findPageId(pages, key);
  return pageId === undefined ? undefined : pages[pageId]?.find((view) => view.id === key.id);
}

/**
 * The pages that change when `views`, all of `month`, are added to those with room. An unread page
 * is skipped, never replaced.
 */
export function fillPages(
  pages: ViewPages,
  month: LocalMonth,
  views: readonly CardView[],
): ViewPages {
  const filledPages: Record<string, CardView[]> = {};
  let addedCount = 0;
  for (let index = 0; addedCount < views.length; index += 1) {
    const pageId = `${month}/${index}`;
    if (pages[pageId] === null) continue;
    const page = pages[pageId] ?? [];
    if (page.length >= PAGE_SIZE) continue;
    const additions = views.slice(addedCount, addedCount + PAGE_SIZE - page.length);
    filledPages[pageId] = [...page, ...additions];
    addedCount += additions.length;
  }
  return filledPages;
}

export function addViews(
  pages: ViewPages,
  month: LocalMonth,
  views: readonly CardView[],
): ViewPages {
  return { ...pages, ...fillPages(pages, month, views) };
}

function editPage(
  pages: ViewPages,
  key: ViewKey,
  edit: (page: readonly CardView[]) => CardView[],
): ViewPages {
  const pageId = findPageId(pages, key);
  return pageId === undefined ? pages : { ...pages, [pageId]: edit(pages[pageId] ?? []) };
}

/** Returns `pages` itself when the View is not in a loaded page. */
export function updateView(pages: ViewPages, key: ViewKey, changes: Partial<CardView>): ViewPages {
  return editPage(pages, key, (page) =>
    page.map((view) => (view.id === key.id ? { ...view, ...changes } : view)),
  );
}

export function removeView(pages: ViewPages, key: ViewKey): ViewPages {
  return editPage(pages, key, (page) => page.filter((view) => view.id !== key.id));
}
