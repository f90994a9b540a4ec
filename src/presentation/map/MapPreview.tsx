import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { fitRegion, MAP_SPANS } from '../../core/geo/mapRegion';
import type { Destination } from '../routes';
import type { MapPin } from './mapTypes';
import { OfflineCover } from './OfflineCover';
import { ThemedMap } from './ThemedMap';

/** A small, still map of one pin. The text beside it says the same to a screen reader. */
export function MapPreview({
  pin,
  destination,
}: {
  pin: MapPin;
  destination: Destination | null;
}): ReactElement {
  const pins = useMemo(() => [pin], [pin]);
  const region = useMemo(
    () => fitRegion([pin], pin.isApproximate ? MAP_SPANS.district : MAP_SPANS.neighbourhood),
    [pin],
  );
  return (
    <OfflineCover destination={destination}>
      <View aria-hidden className="pointer-events-none flex-1">
        <ThemedMap region={region} pins={pins} isInteractive={false} isClustered={false} />
      </View>
    </OfflineCover>
  );
}
