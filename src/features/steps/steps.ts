import type { CardView, StepDraft, StepStatus, UserData, ViewOrigin } from '../../storage/records';
import { scanViews } from '../../storage/scanViews';
import { getStepLength, MAX_STEP_LENGTH } from '../../storage/schemas';
import type { UserDataStore } from '../../storage/userDataStore';
import { findView, updateView, type ViewKey } from '../../storage/viewPages';
import { addDays, type LocalDate, type Timestamp } from '../../utils/localDate';
import { createViewOrigin, storeView } from '../cards/views';
import { awardXp, XP_AWARDS } from '../progress/xp';

const FOLLOW_UP_DAYS = 7;

export function getSavedStep(data: UserData, key: ViewKey): string {
  return findView(data.viewPages, key)?.nextStep ?? '';
}

export function openStepDraft(
  data: UserData,
  { id, cardId, viewedAt, localDate, localMinutes }: ViewOrigin,
  source: StepDraft['source'],
): UserData {
  if (data.stepDraft) return data;
  const view = { id, cardId, viewedAt, localDate, localMinutes };
  return { ...data, stepDraft: { view, source, text: getSavedStep(data, view) } };
}

export function editStepDraft(data: UserData, text: string): UserData {
  return data.stepDraft ? { ...data, stepDraft: { ...data.stepDraft, text } } : data;
}

/** A draft from an earlier date whose View is not stored yet gets the date of `launch`. */
export function redateStepDraft(data: UserData, launch: Timestamp): UserData {
  const draft = data.stepDraft;
  if (!draft || draft.view.localDate === launch.localDate) return data;
  if (findView(data.viewPages, draft.view)) return data;
  const view = createViewOrigin(draft.view.id, draft.view.cardId, launch);
  return { ...data, stepDraft: { ...draft, view } };
}

export function discardStepDraft(data: UserData): UserData {
  return { ...data, stepDraft: null };
}

/** Saves the draft on its View. Blank text removes the step; text over the limit stays a draft. */
export function saveStepDraft(data: UserData, { isoTime, localDate }: Timestamp): UserData {
  const draft = data.stepDraft;
  if (!draft || getStepLength(draft.text) > MAX_STEP_LENGTH) return data;

  const closed = discardStepDraft(data);
  const text = draft.text.trim();
  if (text === getSavedStep(data, draft.view)) return closed;

  const stored = storeView(closed, draft.view, isoTime);
  const view = findView(stored.viewPages, draft.view);
  const earnsXp = !view?.stepSavedAt;
  return {
    ...stored,
    viewPages: updateView(stored.viewPages, draft.view, {
      nextStep: text || null,
      stepStatus: text && view?.stepStatus === 'done' ? 'done' : 'open',
      stepSavedAt: view?.stepSavedAt ?? isoTime,
    }),
    progress: earnsXp ? awardXp(data.progress, XP_AWARDS.firstStep, localDate) : data.progress,
  };
}

export function setStepStatus(data: UserData, key: ViewKey, stepStatus: StepStatus): UserData {
  return { ...data, viewPages: updateView(data.viewPages, key, { stepStatus }) };
}

export function hasOpenStep(view: CardView): boolean {
  return view.nextStep !== null && view.stepStatus === 'open';
}

export function hasDoneStep(view: CardView): boolean {
  return view.nextStep !== null && view.stepStatus === 'done';
}

/** The newest View of the last `FOLLOW_UP_DAYS` days with an open step saved by `savedBy`. */
export async function findFollowUpView(
  store: UserDataStore,
  today: LocalDate,
  savedBy: string,
): Promise<CardView | undefined> {
  const oldestDate = addDays(today, -FOLLOW_UP_DAYS);
  let match: CardView | undefined;
  await scanViews(store, (views) => {
    match = views.find(
      (view) =>
        hasOpenStep(view) && view.localDate >= oldestDate && (view.stepSavedAt ?? '') <= savedBy,
    );
    const hasOlderViews = views.some((view) => view.localDate < oldestDate);
    return match || hasOlderViews ? 'stop' : 'continue';
  });
  return match;
}
