import type { NotificationPermission, Notifier } from '../../src/services/notifier';

export interface ScheduledNotification {
  id: string;
  hour: number;
  minute: number;
  /** 0 is Sunday. */
  weekday: number;
  body: string;
  cardId: string;
}

/** The system's side, which outlives the app's process. */
export interface FakeNotifierState {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Makes every method that returns a promise reject. */
  isFailing: boolean;
  scheduled: readonly ScheduledNotification[];
  delivered: readonly ScheduledNotification[];
  /** The card of a tap that no listener has received yet. */
  launchCardId: string | null;
  createdCount: number;
  promptCount: number;
  settingsOpenCount: number;
}

export interface FakeNotifier extends Notifier {
  getState(): FakeNotifierState;
  getScheduled(): readonly ScheduledNotification[];
  setPermission(permission: NotificationPermission): void;
  setPromptAnswer(answer: FakeNotifierState['promptAnswer']): void;
  setFailure(isFailing: boolean): void;
  /** Shows the scheduled notification `id` in the notification center. */
  deliver(id: string): void;
  /** Without a subscriber, the tap launches the app: the next subscriber receives it once. */
  tapNotification(cardId: string): void;
  /** Simulates a process kill: later calls never settle. Returns the next process's notifier. */
  kill(): FakeNotifier;
}

const INITIAL_STATE: FakeNotifierState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  isFailing: false,
  scheduled: [],
  delivered: [],
  launchCardId: null,
  createdCount: 0,
  promptCount: 0,
  settingsOpenCount: 0,
};

export function createFakeNotifier(
  initialState: Partial<FakeNotifierState> = {},
  onChange?: (state: FakeNotifierState) => void,
): FakeNotifier {
  const tapListeners = new Set<(cardId: string) => void>();
  let state = { ...INITIAL_STATE, ...initialState };
  let isKilled = false;

  function setState(changes: Partial<FakeNotifierState>): void {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  async function runCall<Result>(call: () => Result): Promise<Result> {
    if (isKilled) return new Promise(() => undefined);
    if (state.isFailing) throw new Error('Notifier failure: isFailing is true.');
    return call();
  }

  return {
    getPermission: () => runCall(() => state.permission),
    requestPermission: () =>
      runCall(() => {
        if (state.permission === 'undetermined') {
          setState({ permission: state.promptAnswer, promptCount: state.promptCount + 1 });
        }
        return state.permission;
      }),
    scheduleWeekly: (hour, minute, weekday, body, cardId) =>
      runCall(() => {
        if (state.permission !== 'granted') return [];
        const createdCount = state.createdCount + 1;
        const item = { id: `notification-${createdCount}`, hour, minute, weekday, body, cardId };
        setState({ createdCount, scheduled: [...state.scheduled, item] });
        return [item.id];
      }),
    getScheduledIds: () => runCall(() => state.scheduled.map((item) => item.id)),
    cancel: (ids) =>
      runCall(() => setState({ scheduled: state.scheduled.filter(({ id }) => !ids.includes(id)) })),
    cancelAll: () => runCall(() => setState({ scheduled: [], delivered: [] })),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const { launchCardId } = state;
      if (launchCardId !== null) {
        setState({ launchCardId: null });
        listener(launchCardId);
      }
      return () => {
        tapListeners.delete(listener);
      };
    },
    openSettings: () => runCall(() => setState({ settingsOpenCount: state.settingsOpenCount + 1 })),

    getState: () => state,
    getScheduled: () => state.scheduled,
    setPermission: (permission) => setState({ permission }),
    setPromptAnswer: (promptAnswer) => setState({ promptAnswer }),
    setFailure: (isFailing) => setState({ isFailing }),
    deliver(id) {
      const item = state.scheduled.find((candidate) => candidate.id === id);
      if (!item) throw new Error(`No scheduled notification has id "${id}".`);
      setState({ delivered: [...state.delivered, item] });
    },
    tapNotification(cardId) {
      if (tapListeners.size === 0) setState({ launchCardId: cardId });
      tapListeners.forEach((listener) => listener(cardId));
    },
    kill() {
      isKilled = true;
      return createFakeNotifier(state, onChange);
    },
  };
}
