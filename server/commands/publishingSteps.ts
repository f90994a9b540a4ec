import { getContentVersion } from '../../src/core/content/contentSchema';
import { MAX_PAYLOAD_BYTES, type ContentPayload } from '../../src/core/content/contentSchema';
import type { Database } from '../database/connection';
import { findLatestVersion, findRelease, insertRelease } from '../database/releaseQueries';
import { assignUpdateTimes, diffContent } from '../publishing/contentDiff';
import { formatDiff } from '../publishing/formatDiff';
import { decodeRelease, encodeRelease } from '../publishing/release';
import type { CommandContext } from './command';
import type { Terminal } from './terminal';

export const CONFIRMATION_OPTIONS = {
  'dry-run': { type: 'boolean', default: false },
  yes: { type: 'boolean', default: false },
  'allow-removals': { type: 'boolean', default: false },
} as const;

export const CONFIRMATION_USAGE = `  --dry-run         Show the changes and publish nothing
  --yes             Publish without asking
  --allow-removals  Remove records without asking`;

type ConfirmationFlags = Record<keyof typeof CONFIRMATION_OPTIONS, boolean>;

/** `previous` is the content that phones hold, or null when that is unknown. */
interface ContentChange {
  previous: ContentPayload | null;
  next: ContentPayload;
}

export async function findLatestPayload(database: Database): Promise<ContentPayload | null> {
  const latest = await findLatestVersion(database);
  const release = latest && (await findRelease(database, latest.version));
  return release && decodeRelease(release);
}

/** Prints the change, and returns the question about its removals: null if it has none. */
function printChange({ previous, next }: ContentChange, terminal: Terminal): string | null {
  if (!previous) {
    terminal.print(
      `This is the first publish: ${getContentVersion(next).item_count} events and mosques.\n` +
        'The server has no copy of the content inside the app, so it cannot list the changes.\n' +
        'To see them, add --baseline with a copy of the content directory that the app was built from.',
    );
    return "Any record that the app has and these files lack will be removed, with readers' favourites. Continue?";
  }
  const diff = diffContent(previous, next);
  terminal.print(`Changes since version ${previous.version}:\n${formatDiff(diff)}`);
  const removalCount = diff.flatMap(({ removed }) => removed).length;
  if (removalCount === 0) return null;
  return `Removing a record deletes readers' favourites of it, for good. Remove the ${removalCount} marked "removed"?`;
}

/** Shows the change and asks for confirmation. Returns the payload to store, or null if there is none. */
export async function reviewChange(
  { previous, next }: ContentChange,
  flags: ConfirmationFlags,
  { terminal, now }: CommandContext,
): Promise<ContentPayload | null> {
  if (previous && diffContent(previous, next).length === 0) {
    terminal.print(`Nothing to publish: this is the same as version ${previous.version}.`);
    return null;
  }
  const payload = {
    ...next,
    events: assignUpdateTimes(previous?.events ?? [], next.events, now.toISOString()),
    mosques: assignUpdateTimes(previous?.mosques ?? [], next.mosques, now.toISOString()),
  };
  const byteCount = Buffer.byteLength(JSON.stringify(payload));
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new Error(
      `Nothing was published: the content is ${byteCount} bytes, and phones accept ${MAX_PAYLOAD_BYTES}.`,
    );
  }

  const removalQuestion = printChange({ previous, next }, terminal);
  if (flags['dry-run']) {
    terminal.print(`Dry run: this would be version ${next.version}. Nothing was published.`);
    return null;
  }
  if (removalQuestion && !flags['allow-removals']) {
    await terminal.requireConfirmation(removalQuestion, '--allow-removals');
  }
  if (!flags.yes)
    await terminal.requireConfirmation(`Publish version ${next.version} to every phone?`, '--yes');
  return payload;
}

export async function storePayload(
  database: Database,
  payload: ContentPayload,
  previousVersion: number,
): Promise<void> {
  const isInserted = await insertRelease(database, await encodeRelease(payload), previousVersion);
  if (!isInserted) {
    throw new Error('Nothing was published: someone else published in the meantime. Run the command again.');
  }
}
