import { useMemo, useState } from 'react';

import { useUserData } from '../../contexts/useUserData';
import { findCard, type Card } from '../../data/cardLibrary';
import type { Rating } from '../../storage/records';
import { listFavoriteIds } from '../cards/cardStates';
import { createHistoryMatcher, type HistoryFilter } from './historyFilter';
import { useViewScan, type ViewScan } from './useViewScan';

const BATCH_SIZE = 40;

interface HistoryMatches extends ViewScan {
  /** Matching favorites that have no View, such as a card that came in a reminder. */
  unseenFavorites: { card: Card; rating: Rating | null }[];
  loadMore: () => void;
}

export function useHistoryMatches(filter: HistoryFilter, query: string): HistoryMatches {
  // Only the favorites filter depends on card states, so the others ignore their changes.
  const cardStates = useUserData((data) => (filter.kind === 'favorites' ? data.cardStates : null));
  const isMatch = useMemo(
    () => createHistoryMatcher(filter, query, new Set(listFavoriteIds(cardStates ?? []))),
    [filter, query, cardStates],
  );

  const [paging, setPaging] = useState({ filter, query, limit: BATCH_SIZE });
  const limit = paging.filter === filter && paging.query === query ? paging.limit : BATCH_SIZE;
  const scan = useViewScan(isMatch, limit);

  const unseenFavorites = (cardStates ?? []).flatMap(({ cardId, seenCount, lastRating }) => {
    const card = findCard(cardId);
    const isListed = card && seenCount === 0 && isMatch({ cardId, rating: null, nextStep: null });
    return isListed ? [{ card, rating: lastRating }] : [];
  });

  return {
    ...scan,
    unseenFavorites,
    loadMore() {
      if (scan.status === 'hasMore')
        setPaging({ filter, query, limit: scan.views.length + BATCH_SIZE });
    },
  };
}
