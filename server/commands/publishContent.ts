import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildContent, formatProblem } from '../../scripts/content/buildContent';
import type { ContentPayload } from '../../src/core/content/contentSchema';
import type { Command } from './command';
import {
  CONFIRMATION_OPTIONS,
  CONFIRMATION_USAGE,
  findLatestPayload,
  reviewChange,
  storePayload,
} from './publishingSteps';

const OPTIONS = {
  ...CONFIRMATION_OPTIONS,
  content: { type: 'string', default: 'content' },
  baseline: { type: 'string' },
} as const;

function readCheckedContent(contentDirectory: string): ContentPayload {
  const { payload, problems } = buildContent(contentDirectory);
  if (!payload) {
    const heading = `Nothing was published. Correct these problems in ${contentDirectory} first:`;
    throw new Error([heading, ...problems.map(formatProblem)].join('\n'));
  }
  // Drops undefined properties, which would make a record differ from its published JSON.
  return JSON.parse(JSON.stringify(payload)) as ContentPayload;
}

async function writeVersionFile(contentDirectory: string, version: number, now: Date): Promise<void> {
  const json = JSON.stringify({ version, updated_at: now.toISOString() }, null, 2);
  await writeFile(path.join(contentDirectory, 'version.json'), `${json}\n`);
}

export const publishContent: Command = {
  usage: `npm run content:publish -- [options]
Checks the content, shows what changed, and publishes it as the next version.
${CONFIRMATION_USAGE}
  --content DIR     The content directory (default: content)
  --baseline DIR    First publish only: the content directory that the app was built from`,

  async run(args, context) {
    const { database, terminal, now } = context;
    const { values } = parseArgs({ args, options: OPTIONS });
    const content = readCheckedContent(values.content);
    const latest = await findLatestPayload(database);
    if (latest && values.baseline) {
      throw new Error(
        `--baseline is for the first publish only, and version ${latest.version} is published.`,
      );
    }
    if (latest && latest.version > content.version) {
      terminal.print(
        `Warning: these files are from version ${content.version}, and the server has version ${latest.version}. ` +
          'Check that the changes below do not undo a rollback or the work of another editor.',
      );
    }

    const baseline = values.baseline ? readCheckedContent(values.baseline) : null;
    const previous = latest ?? baseline;
    // Phones may hold the files' version from an app build, and they download only a higher one.
    const version = Math.max(content.version, previous?.version ?? 0) + 1;
    const payload = await reviewChange({ previous, next: { ...content, version } }, values, context);
    if (!payload) return;

    if (baseline) await storePayload(database, baseline, 0);
    await storePayload(database, payload, previous?.version ?? 0);
    terminal.print(`Published version ${version}. Phones get it at their next launch.`);
    await writeVersionFile(values.content, version, now);
    terminal.print('version.json now holds this number. Commit it with your edits.');
  },
};
