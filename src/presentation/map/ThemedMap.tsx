import { useCallback, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocalization } from '../i18n/LocalizationProvider';
import { openTarget, useAppNavigation } from '../routes';
import { useDependencies } from '../services';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme/ThemeProvider';
import type { MapPin, MapViewProps } from './mapTypes';
import { ClusterMarker, PinCallout, PinMarker } from './markers';

const CAMERA_ANIMATION_MS = 400;

type ThemedMapProps = Pick<
  MapViewProps,
  | 'region'
  | 'pins'
  | 'selectedPinId'
  | 'route'
  | 'isClustered'
  | 'isInteractive'
  | 'onPinPress'
  | 'onClusterPress'
>;

const renderPin = (pin: MapPin): ReactElement => <PinMarker pin={pin} />;
const renderCluster = (pinCount: number): ReactElement => <ClusterMarker pinCount={pinCount} />;
const renderCallout = (pin: MapPin): ReactElement => <PinCallout pin={pin} />;

/** The injected map with the app's markers, colours and user position. */
export function ThemedMap(props: ThemedMapProps): ReactElement {
  const { MapView } = useDependencies();
  const { t } = useLocalization();
  const { colors, colorScheme } = useTheme();
  const navigation = useAppNavigation();
  const isMotionReduced = useReducedMotion();
  const fix = useAppSelector((state) => state.location.throttledFix);
  // Stable, because the phone's map rebuilds its clusters when a marker's props change.
  const openPin = useCallback(
    (pin: MapPin) => pin.target && openTarget(navigation, pin.target),
    [navigation],
  );
  return (
    <MapView
      {...props}
      animationMs={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
      routeColor={colors.gold}
      colorScheme={colorScheme}
      userPosition={fix?.source === 'gps' ? fix : null}
      renderPin={renderPin}
      renderCluster={renderCluster}
      // A journey's card names the stop, and a callout would cover the route.
      renderCallout={props.route ? undefined : renderCallout}
      getClusterLabel={(count) => t('map.cluster', { count })}
      onCalloutPress={openPin}
    />
  );
}
