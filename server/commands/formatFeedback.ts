import { stringify } from 'csv-stringify/sync';
import type { FeedbackMessage } from '../database/feedbackQueries';
import { formatTimestamp } from './command';
import { escapeControlCharacters } from './terminal';

const CSV_COLUMNS = ['id', 'received_at', 'resolved_at', 'category', 'target_type', 'target_id', 'text'];

export function formatFeedbackMessage(message: FeedbackMessage): string {
  const heading = [
    `ID ${message.id}`,
    `${formatTimestamp(message.received_at)} UTC`,
    message.category,
    message.target_type && `${message.target_type} ${message.target_id}`,
    message.resolved_at && 'resolved',
  ]
    .filter(Boolean)
    .join('  ');
  // Every line after the first is indented, so that a reader's text cannot pass for another message.
  return `${`${heading}\n${message.text}`.replaceAll('\n', '\n    ')}\n`;
}

export function formatFeedbackCsv(messages: FeedbackMessage[], delimiter: ',' | ';'): string {
  return stringify(messages, {
    // Without a byte order mark, Excel reads UTF-8 in the system's legacy code page.
    bom: true,
    header: true,
    columns: CSV_COLUMNS,
    delimiter,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { date: formatTimestamp, string: escapeControlCharacters },
  });
}
