import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ActiveLocation } from '../../../core/location/activeLocation';
import type { NextPrayer, PrayerDay } from '../../../core/prayer/prayerTimes';
import { getDateInZone } from '../../../core/time/timeZone';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { LocationPill } from '../../location/LocationPill';
import { useMethodChoice } from '../settings/settingChoices';
import { Countdown } from './Countdown';
import { SunArc } from './SunArc';

export function PrayerHero({
  location,
  children,
}: PropsWithChildren<{ location: ActiveLocation }>): ReactElement {
  const { t } = useLocalization();
  const methodChoice = useMethodChoice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View className="items-center overflow-hidden rounded-3xl border border-border bg-card px-4 pb-4 pt-2">
      <View className="absolute inset-x-0 top-0 h-1 bg-primary" />
      <View className="absolute -end-12 -top-12 -z-10 h-28 w-28 rounded-full bg-primaryTint" />
      <View className="absolute -bottom-12 -start-12 h-24 w-24 rounded-full bg-goldTint" />
      <View className="max-w-full flex-row flex-wrap justify-center gap-x-2">
        <LocationPill location={location} />
        <Pill
          label={t(`methods.${methodChoice.value}.label`)}
          description={methodChoice.label}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      {children}
      <ChoiceSheet {...methodChoice} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

interface NextPrayerSummaryProps {
  nextPrayer: NextPrayer;
  day: PrayerDay;
  now: Date;
  timeZone: string;
}

export function NextPrayerSummary({ nextPrayer, day, now, timeZone }: NextPrayerSummaryProps): ReactElement {
  const { t, formatTime, joinPhrases } = useLocalization();
  const isLargeText = useIsLargeText();
  const prayerName = t(`times.${nextPrayer.name}`);
  const isTomorrow = getDateInZone(nextPrayer.time, timeZone) > day.date;
  return (
    <>
      <View className={isLargeText ? 'w-full' : '-mb-8 w-full'}>
        <SunArc day={day} now={now} />
      </View>
      <Text variant="title" isCentered>
        {t('prayer.countdownTitle', { prayer: prayerName })}
      </Text>
      <Countdown time={nextPrayer.time} prayerName={prayerName} />
      <Text variant="label" color="secondary" isCentered>
        {joinPhrases(
          t(isTomorrow ? 'prayer.tomorrowAt' : 'prayer.at', { time: formatTime(nextPrayer.time, timeZone) }),
          nextPrayer.isEstimated && t('prayer.remarks.estimated'),
        )}
      </Text>
    </>
  );
}
