import type { ReactElement } from 'react';
import { View } from 'react-native';
import { padTwoDigits, splitDuration } from '../../../core/format/duration';
import { localizeDigits } from '../../../core/format/localizedText';
import { MINUTE_MS } from '../../../core/time/duration';
import { Text } from '../../components/Text';
import { useIsRightToLeft } from '../../hooks/useDeviceState';
import { useNow } from '../../hooks/useNow';
import { useLocalization } from '../../i18n/LocalizationProvider';

const TICK_INTERVAL_MS = 1000;

/** Holds its own timer, so that a tick renders nothing else. */
export function Countdown({ time, prayerName }: { time: Date; prayerName: string }): ReactElement {
  const { t, language, formatDuration } = useLocalization();
  const isRightToLeft = useIsRightToLeft();
  const remainingMs = time.getTime() - useNow(TICK_INTERVAL_MS).getTime();
  const { hours, minutes, seconds } = splitDuration(remainingMs);
  const characters = [
    ...localizeDigits(`${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`, language),
  ];
  // Whole minutes, so that a screen reader is not interrupted every second.
  const spokenDuration = formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('prayer.spokenCountdown', { prayer: prayerName, duration: spokenDuration })}
      // Digits run left to right in both scripts.
      className={isRightToLeft ? 'flex-row-reverse' : 'flex-row'}
    >
      {characters.map((character, index) => (
        // Arabic-Indic digits differ in width; fixed cells keep them from shifting.
        <Text
          key={index}
          variant="countdown"
          isCentered
          allowFontScaling={false}
          className={character === ':' ? 'w-4' : 'w-[31px]'}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}
