import type { ReactElement } from 'react';
import type { ActiveLocation } from '../../core/location/activeLocation';
import { Pill } from '../components/Pill';
import { formatLocationName } from '../hooks/useActiveLocation';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useChooseCityAction } from './useLocationPrompt';

const SOURCE_ICONS = { gps: 'location-arrow', cached: 'history', manual: 'map-marker-alt' };

export function LocationPill({ location }: { location: ActiveLocation }): ReactElement {
  const localization = useLocalization();
  const { onPress } = useChooseCityAction();
  return (
    <Pill
      icon={SOURCE_ICONS[location.source]}
      label={localization.joinPhrases(
        formatLocationName(location, localization),
        location.source === 'cached' && localization.t('location.cachedMark'),
      )}
      description={localization.t('settings.location')}
      onPress={onPress}
    />
  );
}
