import { parseArgs } from 'node:util';
import type { Database } from '../database/connection';
import { findRelease, listReleases } from '../database/releaseQueries';
import { decodeRelease } from '../publishing/release';
import { formatTimestamp, parsePositiveInteger, type Command } from './command';
import {
  CONFIRMATION_OPTIONS,
  CONFIRMATION_USAGE,
  findLatestPayload,
  reviewChange,
  storePayload,
} from './publishingSteps';

async function formatHistory(database: Database): Promise<string> {
  const lines = (await listReleases(database)).map(
    ({ version, item_count, published_at }) =>
      `  version ${version}  ${formatTimestamp(published_at)} UTC  ${item_count} events and mosques`,
  );
  return ['Published versions:', ...lines, 'To go back to one: npm run content:rollback -- VERSION'].join(
    '\n',
  );
}

export const rollBackContent: Command = {
  usage: `npm run content:rollback -- [VERSION] [options]
Publishes an earlier version again under the next number. Without VERSION, lists the versions.
${CONFIRMATION_USAGE}`,

  async run(args, context) {
    const { database, terminal } = context;
    const { values, positionals } = parseArgs({
      args,
      options: CONFIRMATION_OPTIONS,
      allowPositionals: true,
    });
    const latest = await findLatestPayload(database);
    if (!latest) throw new Error('No version has been published, so there is nothing to roll back.');
    if (positionals.length === 0) {
      terminal.print(await formatHistory(database));
      return;
    }

    const targetVersion = parsePositiveInteger(positionals.join(' '), 'VERSION');
    const target = await findRelease(database, targetVersion);
    if (!target)
      throw new Error(`Version ${targetVersion} is not on the server.\n${await formatHistory(database)}`);

    const next = { ...decodeRelease(target), version: latest.version + 1 };
    const payload = await reviewChange({ previous: latest, next }, values, context);
    if (!payload) return;

    await storePayload(database, payload, latest.version);
    terminal.print(
      `Published version ${payload.version} with the content of version ${targetVersion}.\n` +
        'Your content files are unchanged. Correct them before you publish again.',
    );
  },
};
