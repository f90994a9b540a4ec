import type { Coordinates } from '../../../src/core/geo/coordinates';
import type { MosqueRow } from '../input/mosqueTable';

/** A latitude band is 111 m high. */
const BANDS_PER_DEGREE = 1000;

/** The mosque table with its lookups, so that a large import does not scan every row for every record. */
export interface MosqueIndex {
  rows: MosqueRow[];
  rowsById: Map<string, MosqueRow>;
  rowsByOsmId: Map<string, MosqueRow>;
  /** Each row is listed in its own latitude band and in the two adjacent ones. */
  rowsByBand: Map<number, MosqueRow[]>;
}

function computeBand({ lat }: Coordinates): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

export function indexOsmId({ rowsByOsmId }: MosqueIndex, row: MosqueRow): void {
  if (row.osm_id !== undefined && !rowsByOsmId.has(row.osm_id)) rowsByOsmId.set(row.osm_id, row);
}

export function addRow(index: MosqueIndex, row: MosqueRow): void {
  index.rows.push(row);
  if (!index.rowsById.has(row.id)) index.rowsById.set(row.id, row);
  indexOsmId(index, row);
  const ownBand = computeBand(row);
  for (const band of [ownBand - 1, ownBand, ownBand + 1]) {
    const bandRows = index.rowsByBand.get(band) ?? [];
    bandRows.push(row);
    index.rowsByBand.set(band, bandRows);
  }
}

export function buildMosqueIndex(rows: MosqueRow[]): MosqueIndex {
  const index: MosqueIndex = { rows: [], rowsById: new Map(), rowsByOsmId: new Map(), rowsByBand: new Map() };
  for (const row of rows) addRow(index, row);
  return index;
}

/** Returns, in the table's order, a superset of the rows within 111 m of `coordinates`. */
export function listCandidateRows(index: MosqueIndex, coordinates: Coordinates): MosqueRow[] {
  return index.rowsByBand.get(computeBand(coordinates)) ?? [];
}
