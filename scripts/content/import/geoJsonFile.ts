import { z } from 'zod';
import { cleanCell } from '../input/csvTable';
import { OSM_ID_PATTERN } from '../input/mosqueTable';
import type { ImportFile } from './importRecord';
import { selectNames } from './mosqueNames';

const COORDINATE_DECIMALS = 6;
/** OpenStreetMap gives the Kaaba and prayer rooms inside other buildings the same tags as a mosque. */
const NON_MOSQUE_NAME = /^(the )?ka.?a?bah?$|^الكعبة|prayer (hall|room)|\bfloor\b|^مصلى|الطابق/i;

const positionSchema = z.tuple([z.number(), z.number()], z.number());
const lineSchema = z.array(positionSchema);
/** Parses a point, line, polygon or multipolygon into its positions. */
const positionsSchema = z
  .union([
    positionSchema.transform((position) => [position]),
    lineSchema,
    z.array(lineSchema).transform((lines) => lines.flat()),
    z.array(z.array(lineSchema)).transform((polygons) => polygons.flat(2)),
  ])
  .catch([]);

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ coordinates: positionsSchema }).nullish(),
});
const collectionSchema = z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema) });

type Feature = z.infer<typeof featureSchema>;

function getTag(feature: Feature, key: string): string | undefined {
  const value = feature.properties?.[key];
  return typeof value === 'string' ? cleanCell(value) : undefined;
}

function findOsmId(feature: Feature): string | undefined {
  return [String(feature.id), getTag(feature, '@id'), getTag(feature, 'id')].find((id) => id && OSM_ID_PATTERN.test(id));
}

/** Returns the middle of the range of `values`, as a cell. */
function formatMidpoint(values: number[]): string | undefined {
  if (values.length === 0) return undefined;
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return ((min + max) / 2).toFixed(COORDINATE_DECIMALS);
}

function getNames(feature: Feature): (string | undefined)[] {
  return ['name:en', 'name:ar', 'name'].map((key) => getTag(feature, key));
}

function findSkipCause(feature: Feature): string | undefined {
  const isMuslimPlaceOfWorship =
    getTag(feature, 'amenity') === 'place_of_worship' && getTag(feature, 'religion') === 'muslim';
  if (!isMuslimPlaceOfWorship && getTag(feature, 'building') !== 'mosque') return 'is not tagged as a mosque';

  const nonMosqueName = getNames(feature).find((name) => name && NON_MOSQUE_NAME.test(name));
  return nonMosqueName && `"${nonMosqueName}" is not a mosque of its own, judging by its name`;
}

function convertFeature(feature: Feature): Record<string, string | undefined> {
  const positions = feature.geometry?.coordinates ?? [];
  return {
    ...selectNames(getNames(feature)),
    osm_id: findOsmId(feature),
    lat: formatMidpoint(positions.map(([, lat]) => lat)),
    lng: formatMidpoint(positions.map(([lng]) => lng)),
  };
}

function parseFeatures(text: string): Feature[] | undefined {
  try {
    return collectionSchema.safeParse(JSON.parse(text)).data?.features;
  } catch {
    return undefined;
  }
}

export function parseGeoJsonFile(text: string, file: string): ImportFile {
  const importFile: ImportFile = { records: [], problems: [], skipped: [], ignoredColumns: [] };
  const features = parseFeatures(text);
  if (!features) {
    const cause = 'is not a complete GeoJSON file (a FeatureCollection). Export it again as GeoJSON';
    return { ...importFile, problems: [{ file, cause }] };
  }
  for (const [index, feature] of features.entries()) {
    const position = findOsmId(feature) ?? `feature ${index + 1}`;
    const cause = findSkipCause(feature);
    if (cause) {
      importFile.skipped.push({ file, position, cause });
    } else {
      importFile.records.push({
        value: convertFeature(feature),
        locateField: (path) => ({ file, position, field: path[0]?.toString() }),
      });
    }
  }
  return importFile;
}
