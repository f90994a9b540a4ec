import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocationCertainty, Site } from '../../core/content/contentSchema';
import { Badge } from '../components/Badge';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { useLocalization } from '../i18n/LocalizationProvider';
import { MapPreview } from '../map/MapPreview';
import type { MapPin } from '../map/mapTypes';
import { CERTAINTY_STYLES } from '../theme/recordStyles';
import { createSiteDestination, getAccessNote } from './destinations';
import { DirectionButtons } from './DirectionButtons';

interface SiteCardProps {
  pin: MapPin;
  placeName: string;
  certainty: LocationCertainty;
  site: Site | undefined;
}

/** Where something is, how certain that is, and directions where they may be offered. */
export function SiteCard({ pin, placeName, certainty, site }: SiteCardProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const destination = createSiteDestination(site, certainty, localization);
  const accessNote = destination || !site?.access?.trailhead ? getAccessNote(site, localization) : undefined;
  return (
    <>
      <View className="overflow-hidden rounded-2xl border border-border bg-card">
        <MapPreview pin={pin} destination={destination} />
        <View className="gap-1 p-3.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text isStrong className="shrink">
              {placeName}
            </Text>
            <Badge {...CERTAINTY_STYLES[certainty]} label={t(`certainty.${certainty}.name`)} />
          </View>
          <Text variant="label" color="secondary">
            {t(`certainty.${certainty}.description`)}
          </Text>
        </View>
      </View>
      {accessNote && <Notice icon="hiking" message={accessNote} />}
      {destination && <DirectionButtons destination={destination} />}
    </>
  );
}
