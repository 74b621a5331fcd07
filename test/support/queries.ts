import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { ReactTestInstance } from 'react-test-renderer';

import { CARDS, findCard, type Card } from '../../src/data/cardLibrary';
import { getPageKey, getRecordKey, listPageIds } from '../../src/storage/keys';
import type { CardView, Records } from '../../src/storage/records';
import { getServices } from './renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}

/** The card in the Feed or in Card Detail, whichever is on top. */
export function getDisplayedCard(): Card {
  const text = screen.getByTestId('card-text').props.children;
  const card = CARDS.find((candidate) => candidate.text === text);
  if (!card) throw new Error(`No card has the displayed text "${text}".`);
  return card;
}

export function getCardText(cardId: string): string {
  const card = findCard(cardId);
  if (!card) throw new Error(`No card has id "${cardId}".`);
  return card.text;
}

/** The Feed's header, which reads as "Streak 4 days, 128 XP". */
export function getProgressHeader() {
  return getButton(/ XP$/);
}

export function queryHistoryRows() {
  return screen.queryAllByTestId('history-row');
}

/** Matches the name of a row of `cardId`, which starts with the card's text. */
export function getRowName(cardId: string): RegExp {
  return new RegExp(`^${getCardText(cardId).replace(/[^\w ]/g, '\\$&')}`);
}

export function getHistoryRow(cardId: string) {
  return getButton(getRowName(cardId));
}

/** What the screen reader was asked to speak. Every toast, banner and dialog title is among it. */
export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

export function countAnnouncements(message: string): number {
  return listAnnouncements().filter((announced) => announced === message).length;
}

export function getStoredRecord<Name extends keyof Records>(name: Name): Records[Name] {
  return JSON.parse(getServices().storage.getSnapshot()[getRecordKey(name)]).data;
}

/** Oldest page first, and in each page in the order of storing. */
export function listStoredViews(): CardView[] {
  const entries = getServices().storage.getSnapshot();
  const pageIds = listPageIds(Object.keys(entries)).sort();
  return pageIds.flatMap((pageId) => JSON.parse(entries[getPageKey(pageId)]).data);
}

/** The vertical displacement of the Feed's card text: the sum of its ancestors' translations. */
export function getCardOffset(): number {
  return listHostAncestors(screen.getByTestId('card-text'))
    .filter((element) => element.props.jestAnimatedStyle)
    .flatMap((element) => getAnimatedStyle(element).transform ?? [])
    .reduce((offset, transform) => offset + (transform.translateY ?? 0), 0);
}

/** The native views from `element` up to the root. */
export function listHostAncestors(element: ReactTestInstance): ReactTestInstance[] {
  const ancestors = element.parent ? listHostAncestors(element.parent) : [];
  return typeof element.type === 'string' ? [element, ...ancestors] : ancestors;
}

/** The notifications in the system's schedule. */
export function listScheduled() {
  return getServices().notifier.getScheduled();
}

export function getLayoutStyle({ props }: ReactTestInstance) {
  return StyleSheet.flatten([props.style, props.contentContainerStyle]);
}

/** The space on `edge` that the ancestors of `element` reserve, as padding or margin. */
export function getReservedSpace(element: ReactTestInstance, edge: 'Top' | 'Bottom'): number {
  return listHostAncestors(element)
    .map(getLayoutStyle)
    .reduce(
      (sum, style) => sum + (style[`padding${edge}`] ?? 0) + (style[`margin${edge}`] ?? 0),
      0,
    );
}
