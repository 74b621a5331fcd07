import { useCalendar } from '../../contexts/CalendarContext';
import { useUserData } from '../../contexts/useUserData';
import { getStreakStatus, type StreakStatus } from './streak';

export function useStreakStatus(): StreakStatus {
  const { today } = useCalendar();
  const progress = useUserData((data) => data.progress);
  const activeMonths = useUserData((data) => data.activeMonths);
  return getStreakStatus(progress, activeMonths, today);
}
