import type { ContentProblem } from '../contentProblem';
import { describeCoordinateError, idSchema } from '../input/fieldSchemas';
import { MAX_MOSQUE_DISTANCE_KM, type MosqueRow } from '../input/mosqueTable';
import type { SourceRecord } from '../input/sourceRecord';
import type { ImportRecord } from './importRecord';
import { findMatchingRow, findNearbyRows, findRowInSameBuilding, type LocatedRecord } from './matchMosque';
import { addRow, buildMosqueIndex, indexOsmId, listCandidateRows, type MosqueIndex } from './mosqueIndex';
import { convertToId } from './mosqueNames';

const FILLABLE_FIELDS = ['district', 'district_ar', 'osm_id', 'description', 'description_ar'] as const;
const COMPARED_FIELDS = ['name_en', 'name_ar', ...FILLABLE_FIELDS] as const;

export type MergeOutcome =
  | { kind: 'added'; row: MosqueRow; nearbyIds: string[] }
  | { kind: 'matched'; id: string; filledFields: string[]; keptFields: string[] }
  | { kind: 'skipped'; problem: ContentProblem };

/** Copies the district's name in the missing language from a row that has both. */
function completeDistrict(record: LocatedRecord, rows: MosqueRow[]): LocatedRecord {
  const isOneNameMissing = (record.district === undefined) !== (record.district_ar === undefined);
  if (!isOneNameMissing) return record;

  const row = rows.find(
    ({ district, district_ar }) =>
      district && district_ar && (district === record.district || district_ar === record.district_ar),
  );
  return { ...record, district: record.district ?? row?.district, district_ar: record.district_ar ?? row?.district_ar };
}

function fillEmptyFields(row: MosqueRow, record: LocatedRecord): MergeOutcome {
  const filledFields = FILLABLE_FIELDS.filter((field) => !row[field] && record[field]);
  for (const field of filledFields) row[field] = record[field];

  const keptFields: string[] = COMPARED_FIELDS.filter((field) => record[field] && record[field] !== row[field]);
  if (findNearbyRows([row], record).length === 0) keptFields.push('lat', 'lng');
  return { kind: 'matched', id: row.id, filledFields, keptFields };
}

/** A row number is not kept as an id, because the next spreadsheet would match unrelated mosques by it. */
function createId(suggestedId: string | undefined, englishName: string, index: MosqueIndex): string {
  if (suggestedId && idSchema.safeParse(suggestedId).success && /[a-z]/.test(suggestedId)) return suggestedId;

  const baseId = convertToId(englishName);
  let id = baseId;
  for (let suffix = 2; index.rowsById.has(id); suffix += 1) id = `${baseId}-${suffix}`;
  return id;
}

function describeMissingName({ name_en, name_ar, lat, lng }: LocatedRecord): string {
  const name = name_en ?? name_ar;
  if (name === undefined) return 'has no name';
  return `"${name}" (${lat}, ${lng}) has no ${name_en ? 'Arabic' : 'English'} name. Add it with both names`;
}

function mergeRecord(index: MosqueIndex, { value, locateField }: SourceRecord<ImportRecord>): MergeOutcome {
  const skipRecord = (cause: string): MergeOutcome => ({ kind: 'skipped', problem: { ...locateField([]), cause } });

  const { lat, lng } = value;
  if (lat === undefined || lng === undefined) return skipRecord('has no usable latitude and longitude');
  const coordinateError = describeCoordinateError({ lat, lng }, MAX_MOSQUE_DISTANCE_KM);
  if (coordinateError) return skipRecord(coordinateError);

  const record = completeDistrict({ ...value, lat, lng }, index.rows);
  const matchingRow = findMatchingRow(index, record);
  if (matchingRow) {
    const outcome = fillEmptyFields(matchingRow, record);
    indexOsmId(index, matchingRow);
    return outcome;
  }

  const nearbyRows = findNearbyRows(listCandidateRows(index, record), record);
  const rowInSameBuilding = findRowInSameBuilding(nearbyRows, record);
  if (rowInSameBuilding) return skipRecord(`is at the position of ${rowInSameBuilding.id}, with no name in common`);

  const { name_en, name_ar } = record;
  if (name_en === undefined || name_ar === undefined) return skipRecord(describeMissingName(record));
  const nearbyIds = nearbyRows.map((row) => row.id);
  const row = { ...record, name_en, name_ar, id: createId(record.id, name_en, index), event_ids: [] };
  addRow(index, row);
  return { kind: 'added', row, nearbyIds };
}

/** Adds new mosques to a copy of `existingRows` and fills empty fields. No existing value or id changes. */
export function mergeMosques(
  existingRows: MosqueRow[],
  records: SourceRecord<ImportRecord>[],
): { rows: MosqueRow[]; outcomes: MergeOutcome[] } {
  const index = buildMosqueIndex(existingRows.map((row) => ({ ...row })));
  const outcomes = records.map((record) => mergeRecord(index, record));
  return { rows: index.rows, outcomes };
}
