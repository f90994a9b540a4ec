import { formatProblem, removeControlCharacters } from '../contentProblem';
import { MOSQUES_FILE } from '../input/mosqueTable';
import type { ImportReport } from './importMosques';
import type { MergeOutcome } from './mergeMosques';

function formatAddition({ row, nearbyIds }: Extract<MergeOutcome, { kind: 'added' }>): string {
  const notes = [
    ...(row.district && row.district_ar ? [] : ['Fill in its district.']),
    ...(nearbyIds.length > 0 ? [`Check that it is not the same mosque as ${nearbyIds.join(' or ')}.`] : []),
  ];
  return [`${row.id}: ${row.name_en}, ${row.name_ar} (${row.lat}, ${row.lng}).`, ...notes].join(' ');
}

function formatSection(heading: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [`${heading}:`, ...lines.map((line) => `  ${line}`), ''];
}

export function formatImportReport({ outcomes, ignoredColumns, isWritten }: ImportReport): string {
  const added = outcomes.filter((outcome) => outcome.kind === 'added');
  const skipped = outcomes.filter((outcome) => outcome.kind === 'skipped');
  const matched = outcomes.filter((outcome) => outcome.kind === 'matched');
  const formatMatches = (key: 'filledFields' | 'keptFields'): string[] =>
    matched.filter((match) => match[key].length > 0).map((match) => `${match.id}: ${match[key].join(', ')}`);

  return [
    ...formatSection('Columns that were not used', ignoredColumns),
    ...formatSection(`Different in the file; ${MOSQUES_FILE} keeps its own values`, formatMatches('keptFields')),
    ...formatSection('Skipped', skipped.map(({ problem }) => formatProblem(problem))),
    ...formatSection('Empty cells filled in', formatMatches('filledFields')),
    ...formatSection('New', added.map(formatAddition)),
    `New: ${added.length}, already in the table: ${matched.length}, skipped: ${skipped.length}.`,
    isWritten ? `${MOSQUES_FILE} was saved. Next, run: npm run content:check` : `${MOSQUES_FILE} was not changed.`,
  ]
    .map(removeControlCharacters)
    .join('\n');
}
