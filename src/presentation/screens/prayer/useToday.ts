import type { ActiveLocation } from '../../../core/location/activeLocation';
import { computePrayerDay } from '../../../core/prayer/prayerTimes';
import type { PrayerName } from '../../../core/prayer/prayerTypes';
import { MINUTE_MS } from '../../../core/time/duration';
import { getDateInZone } from '../../../core/time/timeZone';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useNow } from '../../hooks/useNow';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useDependencies } from '../../services';
import { useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/selectors';

interface Today {
  location: ActiveLocation | null;
  /** Refreshed each minute: prayer times and midnight fall on whole minutes. */
  now: Date;
  /** In the location's zone, or the phone's without a location. */
  date: string;
  /** Null without a location. */
  formatPrayerTime(name: PrayerName): string | null;
}

export function useToday(): Today {
  const { locale } = useDependencies();
  const { formatTime } = useLocalization();
  const location = useActiveLocation();
  const options = useAppSelector(selectPrayerOptions);
  const now = useNow(MINUTE_MS);
  const date = getDateInZone(now, location?.tz ?? locale.getTimeZone());
  return {
    location,
    now,
    date,
    formatPrayerTime: (name) =>
      location && formatTime(computePrayerDay(location, date, options)[name], location.tz),
  };
}
