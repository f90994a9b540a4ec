import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { Coordinates } from '../../core/geo/coordinates';
import { convertToLatLng } from './nativeCoordinates';

const DASH_PATTERN_DP = [10, 8];

export function RouteLine({ route, color }: { route: Coordinates[]; color: string }): ReactElement {
  // Android takes the pattern in physical pixels, and draws dots for the default round cap.
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <Polyline
      coordinates={route.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={3}
      lineCap="butt"
      lineDashPattern={DASH_PATTERN_DP.map((length) => length * scale)}
    />
  );
}
