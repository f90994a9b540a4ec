import type { Coordinates } from '../../../src/core/geo/coordinates';
import { computeDistanceMeters } from '../../../src/core/geo/greatCircle';
import type { MosqueRow } from '../input/mosqueTable';
import type { ImportRecord } from './importRecord';
import { listCandidateRows, type MosqueIndex } from './mosqueIndex';
import { createNameKey } from './mosqueNames';

/** Must not exceed the distance that `listCandidateRows` covers. */
const MAX_MATCH_DISTANCE_M = 100;
/** Closer than this, two positions are in one building. */
const MAX_SAME_BUILDING_DISTANCE_M = 15;

export type LocatedRecord = ImportRecord & Coordinates;

export function findNearbyRows(rows: MosqueRow[], coordinates: Coordinates): MosqueRow[] {
  return rows.filter((row) => computeDistanceMeters(row, coordinates) <= MAX_MATCH_DISTANCE_M);
}

export function findRowInSameBuilding(rows: MosqueRow[], coordinates: Coordinates): MosqueRow | undefined {
  return rows.find((row) => computeDistanceMeters(row, coordinates) <= MAX_SAME_BUILDING_DISTANCE_M);
}

function getNameKeys({ name_en = '', name_ar = '', aliases }: MosqueRow | ImportRecord): string[] {
  return [name_en, name_ar, ...aliases].map(createNameKey).filter(Boolean);
}

/** Finds the row with the record's `osm_id`, else its `id`, else both a name and the position in common. */
export function findMatchingRow(index: MosqueIndex, record: LocatedRecord): MosqueRow | undefined {
  const nameKeys = getNameKeys(record);
  const nearbyRows = findNearbyRows(listCandidateRows(index, record), record);
  return (
    (record.osm_id === undefined ? undefined : index.rowsByOsmId.get(record.osm_id)) ??
    (record.id === undefined ? undefined : index.rowsById.get(record.id)) ??
    nearbyRows.find((row) => getNameKeys(row).some((key) => nameKeys.includes(key)))
  );
}
