import { createView } from '../../../test/support/builders';
import { addViews, listMonths, listMonthViews, PAGE_SIZE, updateView } from '../viewPages';

function createViews(count, idPrefix) {
  return Array.from({ length: count }, (_, index) => createView(`${idPrefix}-${index}`));
}

test('a page holds at most PAGE_SIZE Views', () => {
  const pages = Object.values(addViews({}, '2027-01', createViews(1201, 'view')));

  expect(Math.max(...pages.map((page) => page.length))).toBeLessThanOrEqual(PAGE_SIZE);
  expect(pages.flat()).toHaveLength(1201);
});

test('a full page is not rewritten by a new View', () => {
  const fullPage = createViews(PAGE_SIZE, 'old');

  const pages = addViews({ '2027-01/0': fullPage }, '2027-01', [createView('new')]);

  expect(pages['2027-01/0']).toBe(fullPage);
  expect(pages['2027-01/1']).toEqual([createView('new')]);
});

test('months are listed newest first, read or not', () => {
  const pages = { '2026-12/0': null, '2027-01/0': [], '2026-12/1': [], '2026-02/0': null };

  expect(listMonths(pages)).toEqual(['2027-01', '2026-12', '2026-02']);
});

test('Views are ordered by local date, then by time, across pages', () => {
  const pages = {
    '2027-01/0': [
      createView('tokyo', { localDate: '2027-01-10', viewedAt: '2027-01-09T23:00:00.000Z' }),
      createView('honolulu', { localDate: '2027-01-09', viewedAt: '2027-01-10T06:00:00.000Z' }),
    ],
    '2027-01/1': [createView('restored', { localDate: '2027-01-09' })],
  };

  expect(listMonthViews(pages, '2027-01').map((view) => view.id)).toEqual([
    'tokyo',
    'honolulu',
    'restored',
  ]);
});

test('an update of a View that is not loaded changes nothing', () => {
  const pages = { '2027-01/0': null };

  expect(updateView(pages, createView('unread'), { rating: 1 })).toBe(pages);
});
