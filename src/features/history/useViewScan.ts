import { useEffect, useState, useSyncExternalStore } from 'react';

import { useStore } from '../../contexts/StoreContext';
import type { CardView } from '../../storage/records';
import { scanViews } from '../../storage/scanViews';

const PARTIAL_RESULT_INTERVAL_MS = 250;

type Matcher = (view: CardView) => boolean;
type ScanStatus = 'scanning' | 'hasMore' | 'complete' | 'failed';

export interface ViewScan {
  /** Newest first. The previous query's Views stay until the new one has a result. */
  views: readonly CardView[];
  status: ScanStatus;
  retry: () => void;
}

/**
 * The first `limit` Views that satisfy `isMatch`, which must keep its identity between renders.
 * Pages are read only as far as needed, and the scan repeats when a View changes.
 */
export function useViewScan(isMatch: Matcher, limit = Infinity): ViewScan {
  const store = useStore();
  const revision = useSyncExternalStore(store.subscribe, store.getViewRevision);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{
    isMatch: Matcher | null;
    views: readonly CardView[];
    status: ScanStatus;
  }>({ isMatch: null, views: [], status: 'scanning' });

  useEffect(() => {
    const matches: CardView[] = [];
    let isCurrent = true;
    let nextPartialTime = 0;

    function publishResult(status: ScanStatus): void {
      if (!isCurrent) return;
      const views = matches.slice(0, limit);
      setResult((shown) => {
        // The start of a repeated scan must not shorten the list on screen.
        const isBehind = shown.isMatch === isMatch && views.length <= shown.views.length;
        return status === 'scanning' && isBehind ? shown : { isMatch, views, status };
      });
    }

    scanViews(store, (views) => {
      for (const view of views) if (isMatch(view)) matches.push(view);
      if (!isCurrent || matches.length > limit) return 'stop';
      if (performance.now() >= nextPartialTime) {
        nextPartialTime = performance.now() + PARTIAL_RESULT_INTERVAL_MS;
        publishResult('scanning');
      }
      return 'continue';
    }).then(
      () => publishResult(matches.length > limit ? 'hasMore' : 'complete'),
      () => publishResult('failed'),
    );

    return () => {
      isCurrent = false;
    };
  }, [store, isMatch, limit, revision, attemptCount]);

  return {
    views: result.views,
    status: result.isMatch === isMatch ? result.status : 'scanning',
    retry: () => setAttemptCount((count) => count + 1),
  };
}
