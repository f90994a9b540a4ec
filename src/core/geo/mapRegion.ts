import { KAABA_COORDINATES, type Coordinates } from './coordinates';
import { computeDistanceMeters } from './greatCircle';

/** The centre and the smallest span, in degrees, that the map must show. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

/** Minimum spans in degrees. */
export const MAP_SPANS = { block: 0.0012, neighbourhood: 0.012, district: 0.04, city: 0.13 } as const;

export const MAKKAH_REGION: MapRegion = {
  lat: KAABA_COORDINATES.lat,
  lng: KAABA_COORDINATES.lng + 0.02,
  latDelta: MAP_SPANS.city,
  lngDelta: MAP_SPANS.city,
};

/** Leaves room for the pins and callouts at the edges. */
const PADDING_FACTOR = 1.5;
const MIN_SPLITTABLE_CLUSTER_M = 60;

function computeBounds(points: Coordinates[]): { southWest: Coordinates; northEast: Coordinates } {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  for (const { lat, lng } of points) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return { southWest, northEast };
}

export function fitRegion(points: Coordinates[], minSpan: number = MAP_SPANS.neighbourhood): MapRegion {
  if (points.length === 0) return MAKKAH_REGION;
  const { southWest, northEast } = computeBounds(points);
  return {
    lat: (southWest.lat + northEast.lat) / 2,
    lng: (southWest.lng + northEast.lng) / 2,
    latDelta: Math.min(180, Math.max(minSpan, (northEast.lat - southWest.lat) * PADDING_FACTOR)),
    lngDelta: Math.min(360, Math.max(minSpan, (northEast.lng - southWest.lng) * PADDING_FACTOR)),
  };
}

/** Returns the smallest region centred on `center` that also shows `points`. */
export function centerRegion(center: Coordinates, points: Coordinates[]): MapRegion {
  const mirroredPoints = points.map(({ lat, lng }) => ({
    lat: 2 * center.lat - lat,
    lng: 2 * center.lng - lng,
  }));
  return fitRegion([center, ...points, ...mirroredPoints]);
}

/** Whether zooming to `points` separates them into more than one pin. */
export function canSplitCluster(points: Coordinates[]): boolean {
  const { southWest, northEast } = computeBounds(points);
  return computeDistanceMeters(southWest, northEast) >= MIN_SPLITTABLE_CLUSTER_M;
}
