import type { Coordinates } from '../geo/coordinates';

export type MobilePlatform = 'ios' | 'android';

export function buildExternalMapUrl(
  platform: MobilePlatform,
  { lat, lng }: Coordinates,
  label: string,
): string {
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return platform === 'ios'
    ? `maps://?ll=${position}&q=${encodedLabel}`
    : `geo:${position}?q=${position}(${encodedLabel})`;
}
