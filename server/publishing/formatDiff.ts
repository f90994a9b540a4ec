import type { CollectionDiff, ContentRecord } from './contentDiff';

function formatRecord(record: ContentRecord): string {
  return `${record.id} (${'name_en' in record ? record.name_en : record.title_en})`;
}

function formatRemoval({ record, likelyNewId }: CollectionDiff['removed'][number]): string[] {
  const removal = `  removed  ${formatRecord(record)}`;
  if (likelyNewId === undefined) return [removal];
  return [
    removal,
    `           This looks renamed to "${likelyNewId}". Readers keep their favourites only if the id stays "${record.id}".`,
  ];
}

export function formatDiff(diff: CollectionDiff[]): string {
  return diff
    .flatMap(({ collection, added, changed, removed, isReordered }) => [
      `${collection}: ${added.length} added, ${changed.length} changed, ${removed.length} removed`,
      ...added.map((record) => `  added    ${formatRecord(record)}`),
      ...changed.map(({ record, fields }) => `  changed  ${formatRecord(record)}: ${fields.join(', ')}`),
      ...removed.flatMap(formatRemoval),
      ...(isReordered ? ['  The order changed.'] : []),
    ])
    .join('\n');
}
