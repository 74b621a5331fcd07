import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';

import { readTimestamp } from '../services/readTimestamp';
import type { Clock, Region } from '../services/types';
import { getLocalDate, type LocalDate, type Timestamp } from '../utils/localDate';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const REFRESH_INTERVAL_MS = 60_000;

interface CalendarState extends Region {
  today: LocalDate;
}

interface Calendar extends CalendarState {
  /** Reads the clock, for an action that records its time. */
  getTimestamp: () => Timestamp;
}

const CalendarContext = createContext<Calendar | null>(null);

function readCalendarState(clock: Clock): CalendarState {
  const region = clock.getRegion();
  return { ...region, today: getLocalDate(clock.getTime(), region.timeZone) };
}

export function CalendarProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, lifecycle } = useServices();
  const [state, setState] = useState(() => readCalendarState(clock));

  const refreshState = useCallback(() => {
    const next = readCalendarState(clock);
    setState((current) => (JSON.stringify(current) === JSON.stringify(next) ? current : next));
  }, [clock]);

  useEffect(() => {
    const interval = setInterval(refreshState, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToForeground(refreshState);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [lifecycle, refreshState]);

  const getTimestamp = useCallback(() => readTimestamp(clock), [clock]);
  const calendar = useMemo(() => ({ ...state, getTimestamp }), [state, getTimestamp]);
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}

export function useCalendar(): Calendar {
  return useRequiredContext(CalendarContext, 'CalendarContext');
}
