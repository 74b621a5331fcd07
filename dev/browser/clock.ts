import { clock as deviceClock } from '../../src/services/device/clock';
import type { Clock } from '../../src/services/types';

interface LocaleWithWeekInfo extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

/** A browser numbers Monday 1 and Sunday 7. One without week information gives Sunday. */
function getFirstWeekday(): number {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 7) % 7;
}

export const clock: Clock = {
  ...deviceClock,
  getRegion: () => ({ ...deviceClock.getRegion(), firstWeekday: getFirstWeekday() }),
};
