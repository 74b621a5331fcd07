import type { CardView, UserData, ViewOrigin } from '../../storage/records';
import { addViews, findView, removeView, type ViewKey } from '../../storage/viewPages';
import { getMonth, type Timestamp } from '../../utils/localDate';
import { getCardState, updateCardState } from './cardStates';

export function createViewOrigin(id: string, cardId: string, timestamp: Timestamp): ViewOrigin {
  const { isoTime, localDate, localMinutes } = timestamp;
  return { id, cardId, viewedAt: isoTime, localDate, localMinutes };
}

/** Adds `view` and counts it in `seenCount`. Also the undo of `deleteView`. */
export function insertView(data: UserData, view: CardView): UserData {
  if (findView(data.viewPages, view)) return data;
  const viewPages = addViews(data.viewPages, getMonth(view.localDate), [view]);
  const seenCount = getCardState(data, view.cardId).seenCount + 1;
  return updateCardState({ ...data, viewPages }, view.cardId, { seenCount });
}

/** Stores the View of `origin` unless it is stored already. */
export function storeView(data: UserData, origin: ViewOrigin, isoTime: string): UserData {
  if (findView(data.viewPages, origin)) return data;
  const view: CardView = {
    ...origin,
    dwellMs: 0,
    isCompleted: false,
    rating: null,
    nextStep: null,
    stepStatus: 'open',
    stepSavedAt: null,
  };
  return updateCardState(insertView(data, view), origin.cardId, { lastSeenAt: isoTime });
}

export function deleteView(data: UserData, key: ViewKey): UserData {
  const view = findView(data.viewPages, key);
  if (!view) return data;
  const viewPages = removeView(data.viewPages, key);
  const seenCount = Math.max(0, getCardState(data, view.cardId).seenCount - 1);
  return updateCardState({ ...data, viewPages }, view.cardId, { seenCount });
}
