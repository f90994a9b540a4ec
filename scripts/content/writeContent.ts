import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getContentVersion, type ContentManifest, type ContentPayload } from '../../src/core/content/contentSchema';

/** Writes `content.json` and `content-manifest.json` to `outputDirectory`. */
export function writeContent(payload: ContentPayload, outputDirectory: string): void {
  const json = JSON.stringify(payload);
  const manifest: ContentManifest = {
    ...getContentVersion(payload),
    hash: createHash('sha256').update(json).digest('hex'),
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'content.json'), json);
  writeFileSync(join(outputDirectory, 'content-manifest.json'), JSON.stringify(manifest));
}
