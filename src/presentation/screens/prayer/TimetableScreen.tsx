import { Fragment, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ActiveLocation } from '../../../core/location/activeLocation';
import { computePrayerDay } from '../../../core/prayer/prayerTimes';
import { addMonths, listMonthDates } from '../../../core/time/calendarDate';
import { convertToHijri } from '../../../core/time/hijriDate';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { Footnote } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { LocationPill } from '../../location/LocationPill';
import { NoLocationMessage } from '../../location/NoLocationMessage';
import { useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/selectors';
import { DateStepper } from './DateStepper';
import { CalculationNotices, TimeZoneNotice } from './PrayerNotices';
import { HijriMonthRow, TimetableHeader, TimetableRow } from './TimetableRow';
import { useToday } from './useToday';

const MIN_TABLE_WIDTH = 320;
const MAX_TABLE_WIDTH = 640;
const SPACE_ABOVE_TODAY = 140;

function MonthTable({
  location,
  now,
  today,
}: {
  location: ActiveLocation;
  now: Date;
  today: string;
}): ReactElement {
  const { t, formatDate, formatHijriDate } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const options = useAppSelector(selectPrayerOptions);
  const scrollView = useRef<ScrollView>(null);
  const [month, setMonth] = useState(today);
  const days = useMemo(
    () => listMonthDates(month).map((date) => computePrayerDay(location, date, options)),
    [month, location, options],
  );
  const hijriMonths = new Set(days.map((day) => formatHijriDate(day.date, 'month')));
  // With large text the table is wider than the screen, and scrolls sideways.
  const tableWidth = Math.max(MIN_TABLE_WIDTH * fontScale, Math.min(width, MAX_TABLE_WIDTH));

  return (
    <>
      <DateStepper
        unit="month"
        title={formatDate(month, 'month')}
        subtitle={[...hijriMonths].join(' – ')}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <View className="items-center px-4">
        <LocationPill location={location} />
      </View>
      <ScrollView horizontal contentContainerClassName="grow justify-center">
        <View style={{ width: tableWidth }}>
          <TimetableHeader />
          <ScrollView key={month} ref={scrollView} tabIndex={0} contentContainerClassName="pt-1">
            <View role="list">
              {days.map((day) => (
                <Fragment key={day.date}>
                  {convertToHijri(day.date, options.hijri_offset).day === 1 && (
                    <HijriMonthRow date={day.date} />
                  )}
                  <TimetableRow
                    day={day}
                    timeZone={location.tz}
                    isToday={day.date === today}
                    onTodayLayout={(y) =>
                      scrollView.current?.scrollTo({ y: Math.max(0, y - SPACE_ABOVE_TODAY), animated: false })
                    }
                  />
                </Fragment>
              ))}
            </View>
            <View className="gap-3 p-4" style={{ maxWidth: width }}>
              <Footnote>{t(`methods.${options.method}.label`)}</Footnote>
              <TimeZoneNotice location={location} now={now} />
              {days.some((day) => Object.keys(day.estimates).length > 0) && (
                <Footnote>{t('timetable.estimatedMark')}</Footnote>
              )}
              <CalculationNotices days={days} />
            </View>
          </ScrollView>
        </View>
      </ScrollView>
    </>
  );
}

export function TimetableScreen(): ReactElement {
  const { t } = useLocalization();
  const { location, now, date } = useToday();
  return (
    <PushedScreen title={t('timetable.title')}>
      {location ? <MonthTable location={location} now={now} today={date} /> : <NoLocationMessage />}
    </PushedScreen>
  );
}
