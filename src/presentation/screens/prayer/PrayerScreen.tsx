import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ActiveLocation } from '../../../core/location/activeLocation';
import { computePrayerDay, findNextPrayer } from '../../../core/prayer/prayerTimes';
import { addDays } from '../../../core/time/calendarDate';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabScreen } from '../../components/layout/TabScreen';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { FixNotice } from '../../location/FixNotice';
import { NoLocationMessage } from '../../location/NoLocationMessage';
import { TravelNotice } from '../../location/TravelNotice';
import { useFirstLocationRequest } from '../../location/useFirstLocationRequest';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/selectors';
import { RemindersRow } from '../reminders/RemindersRow';
import { DateStepper } from './DateStepper';
import { NextPrayerSummary, PrayerHero } from './PrayerHero';
import { CalculationNotices, RegionalSuggestionNotice, TimeZoneNotice } from './PrayerNotices';
import { PrayerTimeline } from './PrayerTimeline';
import { useToday } from './useToday';

function PrayerDayView({
  location,
  now,
  today,
}: {
  location: ActiveLocation;
  now: Date;
  today: string;
}): ReactElement {
  const { t, formatDate, formatHijriDate } = useLocalization();
  const navigation = useAppNavigation();
  const options = useAppSelector(selectPrayerOptions);
  // Null follows today, so that a screen left open moves on at midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? today;
  const day = computePrayerDay(location, date, options);
  const progress = date === today ? { now, nextPrayer: findNextPrayer(location, now, options) } : null;

  function stepDay(step: number): void {
    const nextDate = addDays(date, step);
    setSelectedDate(nextDate === today ? null : nextDate);
  }

  return (
    <TabScreen>
      <DateStepper
        unit="day"
        title={formatHijriDate(date, 'date')}
        subtitle={formatDate(date, 'full')}
        onStep={stepDay}
      />
      <ScrollBody>
        <TravelNotice location={location} />
        <PrayerHero location={location}>
          {progress ? (
            <NextPrayerSummary {...progress} day={day} timeZone={location.tz} />
          ) : (
            <View className="pt-1">
              <Button icon="undo" label={t('prayer.backToToday')} onPress={() => setSelectedDate(null)} />
            </View>
          )}
        </PrayerHero>
        <TimeZoneNotice location={location} now={now} />
        <RegionalSuggestionNotice location={location} />
        <PrayerTimeline day={day} timeZone={location.tz} progress={progress} />
        <CalculationNotices days={[day]} />
        {location.source === 'cached' && <FixNotice offersCity />}
        <RowGroup>
          <LinkRow
            icon="calendar-alt"
            title={t('timetable.title')}
            subtitle={formatDate(today, 'month')}
            onPress={() => navigation.navigate('Timetable')}
          />
          <RemindersRow />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}

export function PrayerScreen(): ReactElement {
  const { t } = useLocalization();
  const { location, now, date } = useToday();
  useFirstLocationRequest(location?.source !== 'manual');
  if (location) return <PrayerDayView location={location} now={now} today={date} />;
  return (
    <TabScreen title={t('settings.prayerTimes')}>
      <NoLocationMessage />
    </TabScreen>
  );
}
