import { useMemo } from 'react';
import Supercluster from 'supercluster';
import type { Coordinates } from '../../../src/core/geo/coordinates';
import type { MapPin } from '../../../src/presentation/map/mapTypes';
import type { Camera, Size } from './camera';

const TILE_SIZE = 512;
const CLUSTER_RADIUS = 50;

export interface PinGroup extends Coordinates {
  pins: MapPin[];
}

/** Returns the groups in view. The selected pin is always a group of its own, and the last. */
export function useClusters(
  pins: MapPin[],
  selectedPinId: string | undefined,
  isClustered: boolean,
  camera: Camera,
  size: Size,
): PinGroup[] {
  const index = useMemo(() => {
    const features = pins
      .filter((pin) => isClustered && pin.id !== selectedPinId)
      .map((pin) => ({
        type: 'Feature' as const,
        properties: pin,
        geometry: { type: 'Point' as const, coordinates: [pin.lng, pin.lat] },
      }));
    return new Supercluster<MapPin>({ radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: 20 }).load(
      features,
    );
  }, [pins, selectedPinId, isClustered]);

  const lngRadius = size.width / 2 / camera.pixelsPerDegree;
  const latRadius = size.height / 2 / camera.pixelsPerDegree;
  const zoom = Math.floor(Math.log2((camera.pixelsPerDegree * 360) / TILE_SIZE));
  const groups = index
    .getClusters(
      [camera.lng - lngRadius, camera.lat - latRadius, camera.lng + lngRadius, camera.lat + latRadius],
      zoom,
    )
    .map(({ geometry, properties }): PinGroup => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves =
        'cluster' in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
          : [properties];
      return { lat, lng, pins: leaves };
    });
  const singlePins = [
    ...pins.filter((pin) => !isClustered && pin.id !== selectedPinId),
    ...pins.filter((pin) => pin.id === selectedPinId),
  ];
  return [...groups, ...singlePins.map((pin) => ({ lat: pin.lat, lng: pin.lng, pins: [pin] }))];
}
