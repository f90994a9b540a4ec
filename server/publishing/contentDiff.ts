import { isDeepStrictEqual } from 'node:util';
import type { ContentPayload } from '../../src/core/content/contentSchema';
import { indexById } from '../../src/core/content/recordIndex';

const COLLECTIONS = ['events', 'mosques', 'sites', 'journeys'] as const;

type Collection = (typeof COLLECTIONS)[number];
export type ContentRecord = ContentPayload[Collection][number];

export interface CollectionDiff {
  collection: Collection;
  added: ContentRecord[];
  changed: { record: ContentRecord; fields: string[] }[];
  /** `likelyNewId` is the id of an added record that looks like the same one. */
  removed: { record: ContentRecord; likelyNewId: string | undefined }[];
  isReordered: boolean;
}

function findChangedFields(previous: Record<string, unknown>, next: Record<string, unknown>): string[] {
  return Object.keys({ ...previous, ...next }).filter(
    (field) => field !== 'updated_at' && !isDeepStrictEqual(previous[field], next[field]),
  );
}

/** Returns values that two different records are unlikely to share. Events often share coordinates. */
function getIdentifyingValues(record: ContentRecord): string[] {
  if ('name_en' in record) return [record.name_en, record.name_ar, `${record.lat},${record.lng}`];
  return [record.title_en, record.title_ar, 'body_en' in record ? record.body_en : record.summary_en];
}

function findLikelyNewId(removedRecord: ContentRecord, added: ContentRecord[]): string | undefined {
  const values = getIdentifyingValues(removedRecord);
  return added.find((record) => getIdentifyingValues(record).some((value) => values.includes(value)))?.id;
}

function diffCollection(
  collection: Collection,
  previous: ContentRecord[],
  next: ContentRecord[],
): CollectionDiff {
  const previousById = indexById(previous);
  const nextById = indexById(next);
  const added = next.filter((record) => !previousById.has(record.id));
  return {
    collection,
    added,
    changed: next.flatMap((record) => {
      const fields = findChangedFields(previousById.get(record.id) ?? record, record);
      return fields.length > 0 ? [{ record, fields }] : [];
    }),
    removed: previous
      .filter((record) => !nextById.has(record.id))
      .map((record) => ({ record, likelyNewId: findLikelyNewId(record, added) })),
    isReordered: !isDeepStrictEqual(
      [...previousById.keys()].filter((id) => nextById.has(id)),
      [...nextById.keys()].filter((id) => previousById.has(id)),
    ),
  };
}

/** Returns the collections that differ, ignoring `updated_at`. Both payloads must hold only JSON values. */
export function diffContent(previous: ContentPayload, next: ContentPayload): CollectionDiff[] {
  return COLLECTIONS.map((collection) =>
    diffCollection(collection, previous[collection], next[collection]),
  ).filter(
    ({ added, changed, removed, isReordered }) =>
      added.length + changed.length + removed.length > 0 || isReordered,
  );
}

/** Sets `updated_at` to `timestamp` on added and changed records, and to its previous value on the rest. */
export function assignUpdateTimes<T extends ContentRecord & { updated_at: string }>(
  previous: T[],
  next: T[],
  timestamp: string,
): T[] {
  const previousById = indexById(previous);
  return next.map((record) => {
    const previousRecord = previousById.get(record.id);
    const isUnchanged = previousRecord && findChangedFields(previousRecord, record).length === 0;
    return { ...record, updated_at: isUnchanged ? previousRecord.updated_at : timestamp };
  });
}
