import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import { useUserData } from '../../contexts/useUserData';
import { findCard, type Card } from '../../data/cardLibrary';
import type { CardView, ViewOrigin } from '../../storage/records';
import { findView } from '../../storage/viewPages';
import type { Timestamp } from '../../utils/localDate';
import { listEligibleCards } from '../cards/eligibility';
import { createViewOrigin } from '../cards/views';
import { selectCard } from './selection';
import { isInSituation, listSituationCards, type Situation } from './situations';
import { createStopwatch, type Stopwatch } from './stopwatch';

/** One showing of a card. Its View is stored under `origin` later, or never. */
export interface Display {
  card: Card;
  origin: ViewOrigin;
  stopwatch: Stopwatch;
  visit: Timestamp;
}

interface DisplayedCard {
  /** Null when no card can be selected. */
  display: Display | null;
  view: CardView | undefined;
  showNextCard: () => void;
}

export function useDisplayedCard(situation: Situation | null, visit: Timestamp): DisplayedCard {
  const { clock, random } = useServices();
  const { getTimestamp } = useCalendar();
  const store = useStore();

  const selectDisplay = useCallback(
    (currentCardId: string | null): Display | null => {
      const card = selectCard({
        cards: listSituationCards(situation),
        data: store.getData(),
        currentCardId,
        time: clock.getTime(),
        getRandom: random.getNumber,
      });
      if (!card) return null;
      const origin = createViewOrigin(random.createId(), card.id, getTimestamp());
      return { card, origin, stopwatch: createStopwatch(clock), visit };
    },
    [situation, visit, store, clock, random, getTimestamp],
  );

  const [display, setDisplay] = useState(() => {
    const draft = store.getData().stepDraft;
    const card = draft?.source === 'feed' ? findCard(draft.view.cardId) : undefined;
    if (!draft || !card) return selectDisplay(null);
    return { card, origin: draft.view, stopwatch: createStopwatch(clock), visit };
  });

  const view = useUserData((data) =>
    display ? findView(data.viewPages, display.origin) : undefined,
  );
  const lastStoredViewId = useRef<string>(undefined);
  useEffect(() => {
    if (view) lastStoredViewId.current = view.id;
  }, [view]);

  // An open draft keeps its card, so the replacement runs when the draft closes.
  const needsNewCard = useUserData((data) => {
    if (data.stepDraft) return false;
    if (!display) return true;
    const { card } = display;
    return !isInSituation(card, situation) || listEligibleCards([card], data).length === 0;
  });

  const refreshDisplay = useCallback(() => {
    const data = store.getData();
    if (needsNewCard) return setDisplay(selectDisplay(null));
    if (!display || data.stepDraft) return;

    const { card, origin } = display;
    const storedView = findView(data.viewPages, origin);
    const wasDeleted = !storedView && lastStoredViewId.current === origin.id;
    const isFromEarlierDate = display.visit !== visit && origin.localDate !== visit.localDate;
    if (wasDeleted || (isFromEarlierDate && storedView?.isCompleted)) {
      setDisplay(selectDisplay(card.id));
    } else if (isFromEarlierDate && !storedView) {
      // The unfinished card stays, and its View is dated by the visit that finishes it.
      setDisplay({ ...display, origin: createViewOrigin(origin.id, card.id, visit), visit });
    }
  }, [store, display, needsNewCard, visit, selectDisplay]);
  useFocusEffect(refreshDisplay);

  return { display, view, showNextCard: () => setDisplay(selectDisplay(display?.card.id ?? null)) };
}
