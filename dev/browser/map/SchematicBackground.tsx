import type { ReactElement } from 'react';
import type { Coordinates } from '../../../src/core/geo/coordinates';
import type { MapViewProps } from '../../../src/presentation/map/mapTypes';
import { projectPoint, type Camera, type Size } from './camera';

const METERS_PER_DEGREE = 111_195;
const MAX_SCALE_WIDTH = 100;
const MIN_LABELLED_RADIUS = 14;

export const MAP_COLORS = {
  light: { land: '#EFEBE0', area: '#E3DDCB', line: '#FFFFFF', label: '#5F5A4B', control: '#FFFFFF' },
  dark: { land: '#1B1E1C', area: '#262B27', line: '#2F3531', label: '#B0B0B0', control: '#2A2A2A' },
};

const LANDMARKS = [
  { name: 'Makkah', lat: 21.4225, lng: 39.8262, radiusMeters: 30_000 },
  { name: 'Madinah', lat: 24.4687, lng: 39.6112, radiusMeters: 30_000 },
  { name: 'Ta’if', lat: 21.2704, lng: 40.4085, radiusMeters: 8000 },
  { name: 'Al-Haram', lat: 21.4225, lng: 39.8262, radiusMeters: 900 },
  { name: 'Jabal al-Nur', lat: 21.4578, lng: 39.8597, radiusMeters: 700 },
  { name: 'Jabal Thawr', lat: 21.3771, lng: 39.8498, radiusMeters: 900 },
  { name: 'Mina', lat: 21.4154, lng: 39.8925, radiusMeters: 1500 },
  { name: 'Muzdalifa', lat: 21.3862, lng: 39.9125, radiusMeters: 1500 },
  { name: 'Arafat', lat: 21.3548, lng: 39.9841, radiusMeters: 2200 },
];

function chooseScaleMeters(pixelsPerMeter: number): number {
  const maxMeters = MAX_SCALE_WIDTH / pixelsPerMeter;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1);
}

type BackgroundProps = Pick<MapViewProps, 'colorScheme' | 'route' | 'routeColor' | 'userPosition'> & {
  camera: Camera;
  size: Size;
};

export function SchematicBackground({
  camera,
  size,
  colorScheme,
  route,
  routeColor,
  userPosition,
}: BackgroundProps): ReactElement {
  const colors = MAP_COLORS[colorScheme];
  const pixelsPerMeter = camera.pixelsPerDegree / METERS_PER_DEGREE;
  const scaleMeters = chooseScaleMeters(pixelsPerMeter);
  const cellSize = scaleMeters * pixelsPerMeter;
  const project = (coordinates: Coordinates): [x: number, y: number] => {
    const { left, top } = projectPoint(coordinates, camera, size);
    return [left, top];
  };
  const [originX, originY] = project({ lat: 21.4225, lng: 39.8262 });
  const gridLines = [
    ...Array.from(
      { length: Math.ceil(size.width / cellSize) + 2 },
      (_, index) => `M${(originX % cellSize) + index * cellSize} 0V${size.height}`,
    ),
    ...Array.from(
      { length: Math.ceil(size.height / cellSize) + 2 },
      (_, index) => `M0 ${(originY % cellSize) + index * cellSize}H${size.width}`,
    ),
  ];

  return (
    <svg
      aria-hidden
      {...size}
      direction="ltr"
      style={{ left: 0, background: colors.land }}
      fill={colors.label}
    >
      <path d={gridLines.join('')} stroke={colors.line} />
      {LANDMARKS.map(({ name, radiusMeters, ...coordinates }) => {
        const radius = radiusMeters * pixelsPerMeter;
        const [x, y] = project(coordinates);
        return (
          radius >= MIN_LABELLED_RADIUS &&
          radius < size.width && (
            <g key={name}>
              <circle cx={x} cy={y} r={radius} fill={colors.area} opacity={0.7} />
              <text x={x} y={y + Math.min(radius, 40) + 12} textAnchor="middle">
                {name}
              </text>
            </g>
          )
        );
      })}
      {route && (
        <polyline
          points={route.map(project).join(' ')}
          fill="none"
          stroke={routeColor}
          strokeWidth={3}
          strokeDasharray="10 8"
        />
      )}
      {userPosition && (
        <circle
          data-testid="user-position"
          transform={`translate(${project(userPosition)})`}
          r={8}
          fill="#2F7DE1"
          stroke="#FFFFFF"
          strokeWidth={3}
        />
      )}
      <path d={`M12 ${size.height - 14}v4h${cellSize}v-4`} fill="none" stroke={colors.label} />
      <text x={16} y={size.height - 15}>
        {scaleMeters >= 1000 ? `${scaleMeters / 1000} km` : `${scaleMeters} m`}
      </text>
    </svg>
  );
}
