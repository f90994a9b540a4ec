import type { Journey } from '../../../src/core/content/contentSchema';
import { formatLocation, type ContentProblem } from '../contentProblem';
import type { EventFile } from '../input/eventFiles';
import { MOSQUES_FILE, type MosqueRow } from '../input/mosqueTable';
import { SITES_FILE, type SiteRow } from '../input/siteTable';
import type { SourceRecord } from '../input/sourceRecord';

interface ContentRecords {
  events: SourceRecord<EventFile>[];
  mosques: SourceRecord<MosqueRow>[];
  sites: SourceRecord<SiteRow>[];
  journeys: SourceRecord<Journey>[];
}

function findRepeatedValues<Value>(records: SourceRecord<Value>[], field: keyof Value): ContentProblem[] {
  const firstRecords = new Map<unknown, SourceRecord<Value>>();
  const problems: ContentProblem[] = [];
  for (const record of records) {
    const value = record.value[field];
    const firstRecord = firstRecords.get(value);
    if (firstRecord) {
      const { file, position } = firstRecord.locateField([field]);
      const cause = `"${String(value)}" is already used in ${formatLocation({ file, position })}. Each must be different`;
      problems.push({ ...record.locateField([field]), cause });
    } else if (value !== undefined) {
      firstRecords.set(value, record);
    }
  }
  return problems;
}

function findBrokenLinks<Field extends string>(
  records: SourceRecord<Partial<Record<Field, string | string[]>>>[],
  field: Field,
  targets: SourceRecord<{ id: string }>[],
  targetDescription: string,
): ContentProblem[] {
  const targetIds = new Set(targets.map((target) => target.value.id));
  return records.flatMap((record) => {
    const linkedIds: string | string[] = record.value[field] ?? [];
    return [linkedIds].flat().flatMap((id, index, ids) => {
      const location = record.locateField(Array.isArray(linkedIds) ? [field, index] : [field]);
      if (ids.indexOf(id) < index) return [{ ...location, cause: `"${id}" is listed twice` }];
      return targetIds.has(id) ? [] : [{ ...location, cause: `"${id}" is not the id of ${targetDescription}` }];
    });
  });
}

/** Returns the problems that involve more than one record: repeated values and broken links. */
export function findCrossRecordProblems({ events, mosques, sites, journeys }: ContentRecords): ContentProblem[] {
  const eventDescription = 'an event (the name of its file, without .yaml)';
  return [
    ...(mosques.length === 0 ? [{ file: MOSQUES_FILE, cause: 'has no mosques' }] : []),
    ...findRepeatedValues(events, 'sort_order'),
    ...findRepeatedValues(mosques, 'id'),
    ...findRepeatedValues(mosques, 'osm_id'),
    ...findRepeatedValues(sites, 'id'),
    ...findRepeatedValues(journeys, 'id'),
    ...findBrokenLinks(events, 'site', sites, `a site in ${SITES_FILE}`),
    ...findBrokenLinks(sites, 'mosque_id', mosques, `a mosque in ${MOSQUES_FILE}`),
    ...findBrokenLinks(mosques, 'event_ids', events, eventDescription),
    ...findBrokenLinks(journeys, 'event_ids', events, eventDescription),
  ];
}
