import type { ReactElement } from 'react';
import type { ActiveLocation } from '../../../core/location/activeLocation';
import type { PrayerDay } from '../../../core/prayer/prayerTimes';
import { suggestRegionalOptions, type RegionalSuggestion } from '../../../core/prayer/regionalSuggestion';
import { MINUTE_MS } from '../../../core/time/duration';
import { getZoneOffsetMinutes } from '../../../core/time/timeZone';
import { Notice } from '../../components/Notice';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { useDependencies } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settingsThunks';
import { describeAdjustments } from './adjustmentTexts';

/** Says whose clock the times are on, when the phone's and the city's differ. */
export function TimeZoneNotice({
  location,
  now,
}: {
  location: ActiveLocation;
  now: Date;
}): ReactElement | null {
  const { t, selectText, formatDuration } = useLocalization();
  const { locale } = useDependencies();
  // A live fix is already on the phone's clock, so it is compared with the nearest city's.
  const otherTimeZone = location.source === 'gps' ? location.city.tz : locale.getTimeZone();
  const differenceMinutes = getZoneOffsetMinutes(now, location.tz) - getZoneOffsetMinutes(now, otherTimeZone);
  if (differenceMinutes === 0) return null;
  const message = t(`prayer.zones.${location.source}.${differenceMinutes > 0 ? 'ahead' : 'behind'}`, {
    city: selectText(location.city.name_en, location.city.name_ar),
    duration: formatDuration(Math.abs(differenceMinutes) * MINUTE_MS),
  });
  return <Notice icon="globe" tone="blue" message={message} />;
}

/** Offers the region's method once for each country. It never switches by itself. */
export function RegionalSuggestionNotice({ location }: { location: ActiveLocation }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const options = useAppSelector(selectPrayerOptions);
  const answeredCountries = useAppSelector((state) => state.settings.answered_suggestion_countries);
  const countryCode = location.city.country_code ?? '';
  const suggestion = answeredCountries.includes(countryCode)
    ? null
    : suggestRegionalOptions(countryCode, options);
  if (!suggestion) return null;

  function saveAnswer(patch: Partial<RegionalSuggestion>): void {
    void dispatch(
      updateSettings({ ...patch, answered_suggestion_countries: [...answeredCountries, countryCode] }),
    );
  }
  return (
    <Notice
      icon="mosque"
      tone="primary"
      message={t(suggestion.asr === options.asr ? 'prayer.suggestMethod' : 'prayer.suggestMethodAndAsr', {
        method: t(`methods.${suggestion.method}.label`),
      })}
      actions={[
        { label: t('prayer.acceptSuggestion'), onPress: () => saveAnswer(suggestion) },
        { label: t('prayer.declineSuggestion'), onPress: () => saveAnswer({}) },
      ]}
    />
  );
}

/** Explains what is unusual about the times of `days`. */
export function CalculationNotices({ days }: { days: PrayerDay[] }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const adjustments = describeAdjustments(useAppSelector(selectPrayerOptions), localization);
  const estimateReasons = new Set(days.flatMap((day) => Object.values(day.estimates)));
  return (
    <>
      {days.some((day) => day.hasRamadanIsha) && <Notice icon="moon" message={t('prayer.ramadanIsha')} />}
      {[...estimateReasons].map((reason) => (
        <Notice key={reason} title={t('prayer.estimatedTitle')} message={t(`prayer.estimates.${reason}`)} />
      ))}
      {adjustments !== '' && (
        <Notice
          icon="sliders-h"
          tone="secondary"
          title={t('adjustments.active')}
          message={adjustments}
          actions={[{ label: t('adjustments.change'), onPress: () => navigation.navigate('Adjustments') }]}
        />
      )}
    </>
  );
}
