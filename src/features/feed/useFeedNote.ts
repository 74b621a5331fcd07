import { useEffect, useState } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useStore } from '../../contexts/StoreContext';
import { useUserData } from '../../contexts/useUserData';
import { DAILY_XP_LIMIT, type CardView } from '../../storage/records';
import { findView } from '../../storage/viewPages';
import type { Timestamp } from '../../utils/localDate';
import { getDailyXp } from '../progress/xp';
import { findFollowUpView, hasOpenStep } from '../steps/steps';

export type FeedNoteContent = { kind: 'dailyLimit' } | { kind: 'followUp'; view: CardView };

interface FeedNoteState {
  content: FeedNoteContent | null;
  dismiss: () => void;
}

/** The one quiet message of a visit: an earlier open step, or that the day's XP is complete. */
export function useFeedNote(visit: Timestamp): FeedNoteState {
  const store = useStore();
  const { getTimestamp } = useCalendar();
  const [note, setNote] = useState<{ visit: Timestamp; content: FeedNoteContent } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    findFollowUpView(store, visit.localDate, visit.isoTime).then(
      (view) => isCurrent && view && setNote({ visit, content: { kind: 'followUp', view } }),
      // The offer is optional. History reports a page that cannot be read.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [store, visit]);

  useEffect(() => {
    let previous = store.getData().progress;
    return store.subscribe(() => {
      const { progress } = store.getData();
      if (progress === previous) return;
      const today = getTimestamp().localDate;
      const wasBelowLimit = getDailyXp(previous, today) < DAILY_XP_LIMIT;
      previous = progress;
      if (wasBelowLimit && getDailyXp(progress, today) === DAILY_XP_LIMIT) {
        setNote({ visit, content: { kind: 'dailyLimit' } });
      }
    });
  }, [store, visit, getTimestamp]);

  const content = note?.visit === visit ? note.content : null;
  const currentView = useUserData((data) =>
    content?.kind === 'followUp' ? findView(data.viewPages, content.view) : undefined,
  );
  const dismiss = (): void => setNote(null);

  if (content?.kind !== 'followUp') return { content, dismiss };
  const isOpen = currentView !== undefined && hasOpenStep(currentView);
  return { content: isOpen ? { kind: 'followUp', view: currentView } : null, dismiss };
}
