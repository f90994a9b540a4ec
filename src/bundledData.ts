import type { CityTable } from './core/cities/cityTable';
import type { BundledContent } from './domain/services/deviceServices';

// Metro evaluates a required module on first use, so these large files cost nothing until they are needed.

export const bundledContent: BundledContent = {
  manifest: require('../generated/content-manifest.json'),
  loadPayload: () => require('../generated/content.json'),
};

export function loadCityTable(): CityTable {
  return require('../generated/cities.json');
}
