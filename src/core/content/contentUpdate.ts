import { z } from 'zod';
import {
  eventSchema,
  journeySchema,
  mosqueSchema,
  siteSchema,
  type ContentManifest,
  type ContentPayload,
  type ContentVersion,
} from './contentSchema';

const MAX_INVALID_PERCENT = 10;

const envelopeSchema = z.object({
  version: z.int(),
  events: z.array(z.unknown()),
  mosques: z.array(z.unknown()),
  sites: z.array(z.unknown()).catch([]),
  journeys: z.array(z.unknown()).catch([]),
});
const identifiedRecordSchema = z.object({ id: z.string() });

type TableName = Exclude<keyof ContentPayload, 'version'>;

export interface ContentUpdate extends ContentPayload {
  /** Ids of invalid records. A skipped record is not a deletion, so its stored copy stays. */
  skippedIds: Record<TableName, string[]>;
}

export interface StoredContentVersion extends ContentVersion {
  fetched_at: string;
  /** Null for downloaded content. */
  bundle_hash: string | null;
}

function partitionRecords<T extends { id: string }>(
  schema: z.ZodType<T>,
  records: unknown[],
): { valid: T[]; skippedIds: string[] } {
  const validById = new Map<string, T>();
  const skippedIds: string[] = [];
  for (const record of records) {
    const validRecord = schema.safeParse(record).data;
    if (validRecord && !validById.has(validRecord.id)) {
      validById.set(validRecord.id, validRecord);
    } else {
      const id = identifiedRecordSchema.safeParse(record).data?.id;
      if (id !== undefined) skippedIds.push(id);
    }
  }
  return { valid: [...validById.values()], skippedIds };
}

/** Returns the valid part of `payload`. Throws when the whole update must be rejected. */
export function parseContentUpdate(payload: unknown, expected: ContentVersion): ContentUpdate {
  const envelope = envelopeSchema.parse(payload);
  const itemCount = envelope.events.length + envelope.mosques.length;
  if (envelope.version !== expected.version) {
    throw new Error(`Content version is ${envelope.version}, expected ${expected.version}`);
  }
  if (itemCount !== expected.item_count) {
    throw new Error(`Content has ${itemCount} records, expected item_count ${expected.item_count}`);
  }

  const events = partitionRecords(eventSchema, envelope.events);
  const mosques = partitionRecords(mosqueSchema, envelope.mosques);
  const invalidCount = itemCount - events.valid.length - mosques.valid.length;
  if (invalidCount * 100 > itemCount * MAX_INVALID_PERCENT) {
    throw new Error(`${invalidCount} of ${itemCount} records are invalid, maximum ${MAX_INVALID_PERCENT}%`);
  }
  if (events.valid.length === 0 || mosques.valid.length === 0) {
    throw new Error('Content must have at least one valid event and one valid mosque');
  }

  const sites = partitionRecords(siteSchema, envelope.sites);
  const journeys = partitionRecords(journeySchema, envelope.journeys);
  return {
    version: envelope.version,
    events: events.valid,
    mosques: mosques.valid,
    sites: sites.valid,
    journeys: journeys.valid,
    skippedIds: {
      events: events.skippedIds,
      mosques: mosques.skippedIds,
      sites: sites.skippedIds,
      journeys: journeys.skippedIds,
    },
  };
}

export function shouldApplyBundledContent(bundled: ContentManifest, stored: StoredContentVersion | null): boolean {
  if (!stored || bundled.version > stored.version) return true;
  const isChangedBundle = stored.bundle_hash !== null && stored.bundle_hash !== bundled.hash;
  return bundled.version === stored.version && isChangedBundle;
}
