import type { ContentPayload } from '../../src/core/content/contentSchema';
import type { FaultInjection } from './faultInjection';

const INVALID_RECORD_INTERVAL = 5;
const INVALID_LATITUDE = 999;

function createNewerPayload(payload: ContentPayload): ContentPayload {
  const events = payload.events
    .slice(0, -1)
    .map((event, index) =>
      index === 0
        ? { ...event, title_en: `${event.title_en} (updated)`, title_ar: `${event.title_ar} (محدَّث)` }
        : event,
    );
  return { ...payload, version: payload.version + 1, events };
}

function invalidateRecords<T extends { lat: number }>(records: T[]): T[] {
  return records.map((record, index) =>
    index % INVALID_RECORD_INTERVAL === 0 ? { ...record, lat: INVALID_LATITUDE } : record,
  );
}

function createInvalidPayload(payload: ContentPayload): ContentPayload {
  return {
    ...payload,
    // Above the 'newer' variant, so that an app which applied that one still downloads this one.
    version: payload.version + 2,
    events: invalidateRecords(payload.events),
    mosques: invalidateRecords(payload.mosques),
  };
}

export function createContentVariant(
  payload: ContentPayload,
  mode: FaultInjection['content'],
): ContentPayload {
  switch (mode) {
    case 'current':
      return payload;
    case 'newer':
      return createNewerPayload(payload);
    case 'invalid':
      return createInvalidPayload(payload);
  }
}
