import { useMemo } from 'react';
import { findNearestCity } from '../../core/cities/nearestCity';
import { resolveActiveLocation, type ActiveLocation } from '../../core/location/activeLocation';
import type { Localization } from '../i18n/formatters';
import { useDependencies } from '../services';
import { useAppSelector } from '../store/hooks';

/** Loads the city table to name a fix, so the first screen does not call this. */
export function useActiveLocation(): ActiveLocation | null {
  const { loadCityTable } = useDependencies();
  const manualLocation = useAppSelector((state) => state.settings.manual_location);
  const fix = useAppSelector((state) => (manualLocation ? null : state.location.throttledFix));
  return useMemo(
    () =>
      resolveActiveLocation(manualLocation, fix, (coordinates) =>
        findNearestCity(loadCityTable(), coordinates),
      ),
    [manualLocation, fix, loadCityTable],
  );
}

export function formatLocationName(location: ActiveLocation, { t, selectText }: Localization): string {
  return location.isNamedByCity
    ? selectText(location.city.name_en, location.city.name_ar)
    : t('location.yourLocation');
}
