import type { Coordinates } from '../../../src/core/geo/coordinates';
import type { MapRegion } from '../../../src/core/geo/mapRegion';

// An equirectangular projection with square degrees: enough for a schematic map.

export interface Camera extends Coordinates {
  pixelsPerDegree: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  left: number;
  top: number;
}

const MIN_PIXELS_PER_DEGREE = 2;
const MAX_PIXELS_PER_DEGREE = 1_000_000;

export function fitCamera({ lat, lng, latDelta, lngDelta }: MapRegion, { width, height }: Size): Camera {
  return { lat, lng, pixelsPerDegree: Math.min(width / lngDelta, height / latDelta) };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  const pixelsPerDegree = Math.min(
    MAX_PIXELS_PER_DEGREE,
    Math.max(MIN_PIXELS_PER_DEGREE, camera.pixelsPerDegree * factor),
  );
  return { ...camera, pixelsPerDegree };
}

export function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  return {
    ...camera,
    lat: camera.lat + deltaY / camera.pixelsPerDegree,
    lng: camera.lng - deltaX / camera.pixelsPerDegree,
  };
}

export function projectPoint({ lat, lng }: Coordinates, camera: Camera, { width, height }: Size): Point {
  return {
    left: width / 2 + (lng - camera.lng) * camera.pixelsPerDegree,
    top: height / 2 - (lat - camera.lat) * camera.pixelsPerDegree,
  };
}
