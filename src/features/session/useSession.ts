import { useCallback, useEffect, useMemo, useState } from 'react';

import type { SessionActions } from '../../contexts/SessionContext';
import { readTimestamp } from '../../services/readTimestamp';
import type { Services } from '../../services/types';
import { NewerFormatError } from '../../storage/storedValue';
import { openUserDataStore, type UserDataStore } from '../../storage/userDataStore';
import { createSerialQueue } from '../../utils/scheduling';
import { useExclusiveTask } from '../../utils/useExclusiveTask';
import { enforceReminderLimit } from '../reminders/reminders';
import { redateStepDraft } from '../steps/steps';
import { eraseAllData } from './eraseAllData';

export type SessionState =
  | { status: 'loading' | 'erasing' | 'readFailed' | 'newerFormat'; store: null }
  | { status: 'ready'; store: UserDataStore };

/** A new object for each occurrence, so that a repeated one is shown again. */
export interface SessionNotice {
  kind: 'writeFailed' | 'repaired' | 'eraseFailed';
}

interface Session {
  state: SessionState;
  notice: SessionNotice | null;
  /** Increases when an erase starts. */
  eraseCount: number;
  actions: SessionActions;
}

/** Opens the store. An erase closes it and opens a new one, so late writers cannot reach storage. */
export function useSession(services: Services): Session {
  const [state, setState] = useState<SessionState>({ status: 'loading', store: null });
  const [notice, setNotice] = useState<SessionNotice | null>(null);
  const [eraseCount, setEraseCount] = useState(0);
  const [runNotifierTask] = useState(createSerialQueue);
  const runExclusively = useExclusiveTask();
  const { store } = state;

  const openStore = useCallback(async (): Promise<SessionState> => {
    try {
      const openedStore = await openUserDataStore(services, (event) => {
        if (event === 'newerFormat') setState({ status: 'newerFormat', store: null });
        else setNotice({ kind: event });
      });
      // A kill between two writes can leave a lapsed entitlement with its reminders enabled.
      openedStore.update(enforceReminderLimit);
      openedStore.update((data) => redateStepDraft(data, readTimestamp(services.clock)));
      return { status: 'ready', store: openedStore };
    } catch (error) {
      const status = error instanceof NewerFormatError ? 'newerFormat' : 'readFailed';
      return { status, store: null };
    }
  }, [services]);

  useEffect(() => {
    void openStore().then(setState);
  }, [openStore]);

  useEffect(
    () => services.lifecycle.subscribeToForeground(() => void store?.flush()),
    [services, store],
  );

  const actions = useMemo<SessionActions>(() => {
    async function reopenStore(status: 'loading' | 'erasing'): Promise<void> {
      setState({ status, store: null });
      if (status === 'erasing') {
        setEraseCount((count) => count + 1);
        const isErased = await eraseAllData(store, services, runNotifierTask);
        if (!isErased) setNotice({ kind: 'eraseFailed' });
      }
      setState(await openStore());
    }
    return {
      reload: () => runExclusively(() => reopenStore('loading')),
      eraseAllData: () => runExclusively(() => reopenStore('erasing')),
      clearNotice: () => setNotice(null),
      runNotifierTask,
    };
  }, [services, store, openStore, runExclusively, runNotifierTask]);

  return { state, notice, eraseCount, actions };
}
