import type { ReactElement } from 'react';
import type { ActiveLocation } from '../../core/location/activeLocation';
import { detectTravel } from '../../core/location/travelCheck';
import { MINUTE_MS } from '../../core/time/duration';
import { Notice } from '../components/Notice';
import { formatLocationName } from '../hooks/useActiveLocation';
import { useNow } from '../hooks/useNow';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useDependencies } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { confirmLocation, switchToPhoneLocation } from '../store/thunks/locationThunks';
import { useChooseCityAction } from './useLocationPrompt';

/** Warns when the user may have left the location that Prayer and Qibla use. */
export function TravelNotice({ location }: { location: ActiveLocation }): ReactElement | null {
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, formatLongDistance } = localization;
  const { locale } = useDependencies();
  const now = useNow(MINUTE_MS);
  const chooseCityAction = useChooseCityAction();
  const manualLocation = useAppSelector((state) => state.settings.manual_location);
  const fix = useAppSelector((state) => state.location.throttledFix);
  const travel = detectTravel({ manualLocation, fix, phoneTimeZone: locale.getTimeZone(), now });
  if (!travel) return null;

  const city = formatLocationName(location, localization);
  if (travel.kind === 'far_from_city') {
    return (
      <Notice
        icon="plane"
        message={t('location.farFromCity', { city, distance: formatLongDistance(travel.distanceMeters) })}
        actions={[{ label: t('location.useMyLocation'), onPress: () => dispatch(switchToPhoneLocation()) }]}
      />
    );
  }
  return (
    <Notice
      icon="plane"
      title={location.isNamedByCity ? t('location.stillInCity', { city }) : t('location.stillInPlace')}
      message={t('location.stillThereMessage')}
      actions={[
        { label: t('location.stillThere'), onPress: () => dispatch(confirmLocation()) },
        chooseCityAction,
      ]}
    />
  );
}
