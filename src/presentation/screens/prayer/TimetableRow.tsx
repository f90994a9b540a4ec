import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PrayerDay } from '../../../core/prayer/prayerTimes';
import { TIME_NAMES } from '../../../core/prayer/prayerTypes';
import { getDateParts } from '../../../core/time/calendarDate';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';

const FRIDAY = 5;

export function TimetableHeader(): ReactElement {
  const { t } = useLocalization();
  return (
    <View aria-hidden className="flex-row border-b border-border bg-background px-2 py-2">
      <View className="flex-1" />
      {TIME_NAMES.map((name) => (
        <Text key={name} variant="caption" isCentered color="secondary" className="flex-1">
          {t(`times.${name}`)}
        </Text>
      ))}
    </View>
  );
}

/** Marks the first day of a Hijri month. */
export function HijriMonthRow({ date }: { date: string }): ReactElement {
  const { formatHijriDate } = useLocalization();
  return (
    <View role="listitem" className="items-center py-1.5">
      <Badge icon="moon" tone="gold" label={formatHijriDate(date, 'date')} />
    </View>
  );
}

interface TimetableRowProps {
  day: PrayerDay;
  timeZone: string;
  isToday: boolean;
  /** Receives the row's offset in the table, when it is today's. */
  onTodayLayout(y: number): void;
}

export function TimetableRow({ day, timeZone, isToday, onTodayLayout }: TimetableRowProps): ReactElement {
  const { t, formatNumber, formatDate, formatTime, formatClockDigits } = useLocalization();
  const parts = getDateParts(day.date);
  const color = isToday ? 'onPrimary' : 'text';
  const spokenTimes = TIME_NAMES.map((name) => `${t(`times.${name}`)} ${formatTime(day[name], timeZone)}`);
  const label = [isToday && t('timetable.today'), formatDate(day.date, 'full'), ...spokenTimes]
    .filter(Boolean)
    .join(', ');
  const backgroundClassName = parts.weekday === FRIDAY ? 'bg-muted' : 'bg-transparent';
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      onLayout={isToday ? (event) => onTodayLayout(event.nativeEvent.layout.y) : undefined}
      className={`mx-2 flex-row items-center rounded-xl py-1 ${isToday ? 'bg-primary' : backgroundClassName}`}
    >
      <View className="flex-1">
        <Text variant="label" isStrong isCentered color={color}>
          {formatNumber(parts.day)}
        </Text>
        <Text variant="caption" isCentered color={isToday ? color : 'secondary'}>
          {isToday ? t('timetable.today') : formatDate(day.date, 'weekday')}
        </Text>
      </View>
      {TIME_NAMES.map((name) => (
        <Text key={name} variant="label" isStrong={isToday} isCentered color={color} className="flex-1">
          {formatClockDigits(day[name], timeZone) + (day.estimates[name] ? '*' : '')}
        </Text>
      ))}
    </View>
  );
}
