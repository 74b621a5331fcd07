import { useEffect, useState } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Timestamp } from '../../utils/localDate';

/** Shorter absences, such as a share sheet or a reply to a message, continue the visit. */
const VISIT_GAP_MS = 15 * 60_000;

/** The start of the current visit: the launch, or a return after a gap or on another date. */
export function useVisit(): Timestamp {
  const { lifecycle } = useServices();
  const { getTimestamp } = useCalendar();
  const [visit, setVisit] = useState(getTimestamp);

  useEffect(() => {
    let departure = getTimestamp();
    return lifecycle.subscribeToForeground((isForeground) => {
      const now = getTimestamp();
      if (!isForeground) {
        departure = now;
        return;
      }
      const absenceMs = Date.parse(now.isoTime) - Date.parse(departure.isoTime);
      if (absenceMs >= VISIT_GAP_MS || now.localDate !== departure.localDate) setVisit(now);
    });
  }, [lifecycle, getTimestamp]);

  return visit;
}
