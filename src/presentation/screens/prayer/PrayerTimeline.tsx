import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NextPrayer, PrayerDay } from '../../../core/prayer/prayerTimes';
import { TIME_NAMES, type TimeName } from '../../../core/prayer/prayerTypes';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { TimelineItem } from '../../components/TimelineItem';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { TimeIcon } from '../../illustrations/TimeIcon';

const STATUS_COLORS = {
  past: { text: 'secondary', icon: 'secondary', iconBackground: 'muted' },
  next: { text: 'primary', icon: 'onPrimary', iconBackground: 'primary' },
  future: { text: 'text', icon: 'primary', iconBackground: 'primaryTint' },
} as const;

interface TimelineEntry {
  name: TimeName;
  time: Date;
  status: keyof typeof STATUS_COLORS;
  isEstimated?: boolean;
  otherDay?: 'yesterday' | 'tomorrow';
}

interface PrayerTimelineProps {
  day: PrayerDay;
  timeZone: string;
  /** Null on a day other than today. */
  progress: { now: Date; nextPrayer: NextPrayer } | null;
}

/** When the next prayer belongs to yesterday or tomorrow, it gets a row of its own. */
function listEntries({ day, progress }: PrayerTimelineProps): TimelineEntry[] {
  const entries = TIME_NAMES.map((name): TimelineEntry => {
    const time = day[name];
    const isEstimated = name in day.estimates;
    if (progress?.nextPrayer.name === name && progress.nextPrayer.time.getTime() === time.getTime())
      return { name, time, isEstimated, status: 'next' };
    return { name, time, isEstimated, status: progress && time <= progress.now ? 'past' : 'future' };
  });
  if (!progress || entries.some((entry) => entry.status === 'next')) return entries;
  const nextEntry = { ...progress.nextPrayer, status: 'next' } as const;
  return nextEntry.time < day.dhuhr
    ? [{ ...nextEntry, otherDay: 'yesterday' }, ...entries]
    : [...entries, { ...nextEntry, otherDay: 'tomorrow' }];
}

export function PrayerTimeline(props: PrayerTimelineProps): ReactElement {
  const { t, formatTime } = useLocalization();
  const entries = listEntries(props);
  return (
    <View role="list" aria-label={t('settings.prayerTimes')}>
      {entries.map(({ name, time, status, isEstimated, otherDay }, index) => {
        const colors = STATUS_COLORS[status];
        return (
          <View key={`${name}-${otherDay}`} accessible role="listitem">
            <TimelineItem
              marker={<TimeIcon name={name} color={colors.icon} background={colors.iconBackground} />}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
            >
              <View
                className={`min-h-[50px] flex-row flex-wrap content-center items-center gap-x-2 rounded-2xl border px-4 py-2 ${status === 'next' ? 'border-primary bg-primaryTint' : 'border-border bg-card'}`}
              >
                <Text isStrong color={colors.text}>
                  {t(`times.${name}`)}
                </Text>
                {status === 'next' && (
                  <Text
                    variant="caption"
                    isStrong
                    color="onPrimary"
                    className="overflow-hidden rounded-full bg-primary px-2.5 py-0.5"
                  >
                    {t('prayer.nextBadge')}
                  </Text>
                )}
                {otherDay && <Badge label={t(`prayer.remarks.${otherDay}`)} />}
                {isEstimated && <Badge tone="gold" label={t('prayer.remarks.estimated')} />}
                <Text isStrong color={colors.text} className="ms-auto">
                  {formatTime(time, props.timeZone)}
                </Text>
              </View>
            </TimelineItem>
          </View>
        );
      })}
    </View>
  );
}
