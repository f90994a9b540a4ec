import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../core/geo/coordinates';
import type { MapRegion } from '../../core/geo/mapRegion';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToNativeRegion(region: MapRegion): Region {
  return { ...convertToLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}
