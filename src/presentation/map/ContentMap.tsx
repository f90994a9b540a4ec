import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { canSplitCluster, fitRegion, MAP_SPANS, type MapRegion } from '../../core/geo/mapRegion';
import { IconButton } from '../components/IconButton';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useTargetDestination } from '../records/useTargetDestination';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { showErrorToast } from '../store/uiSlice';
import { ClusterSheet } from './ClusterSheet';
import type { MapPin, MapViewProps } from './mapTypes';
import { OfflineCover } from './OfflineCover';
import { ThemedMap } from './ThemedMap';

interface ContentMapProps extends Pick<
  MapViewProps,
  'region' | 'pins' | 'selectedPinId' | 'route' | 'onPinPress'
> {
  onShowList(): void;
}

/** A full-size map. A cluster zooms in or, where that would not split it, opens a list. */
export function ContentMap({ region, onShowList, ...map }: ContentMapProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const fix = useAppSelector((state) => state.location.throttledFix);
  const isGranted = useAppSelector((state) => state.location.access?.permission === 'granted');
  const targetPin = map.pins.find((pin) => map.pins.length === 1 || pin.id === map.selectedPinId);
  const destination = useTargetDestination(targetPin?.target);
  const [cluster, setCluster] = useState({ pins: [] as MapPin[], isVisible: false });
  // A move requested here holds until the caller passes another region.
  const [cameraMove, setCameraMove] = useState<{ from: MapRegion; to: MapRegion } | null>(null);

  function handleClusterPress(clusterPins: MapPin[]): void {
    if (canSplitCluster(clusterPins)) {
      setCameraMove({ from: region, to: fitRegion(clusterPins, MAP_SPANS.block) });
    } else {
      setCluster({ pins: clusterPins, isVisible: true });
    }
  }

  function showUserLocation(): void {
    if (fix) setCameraMove({ from: region, to: fitRegion([fix]) });
    else dispatch(showErrorToast('noFixYet'));
  }

  return (
    <OfflineCover destination={destination} onShowList={onShowList}>
      <ThemedMap
        {...map}
        isInteractive
        isClustered={!map.route}
        region={cameraMove?.from === region ? cameraMove.to : region}
        onClusterPress={handleClusterPress}
      />
      {isGranted && (
        <View className="absolute bottom-8 end-4">
          <IconButton
            icon="location-arrow"
            color="primary"
            surface="floating"
            label={t('map.myLocation')}
            onPress={showUserLocation}
          />
        </View>
      )}
      <ClusterSheet {...cluster} onClose={() => setCluster({ ...cluster, isVisible: false })} />
    </OfflineCover>
  );
}
