import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

export interface BundleSummary {
  platform: Platform;
  bundleBytes: number;
  assetBytes: number;
  /** Relative to the project root, with a leading slash. A source map omits JSON modules. */
  modulePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

/** Reads the output of `expo export --source-maps`. */
export function readBundleSummary(exportDirectory: string, platform: Platform): BundleSummary {
  const readJson = <T>(filePath: string): T =>
    JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'));
  const getFileSize = (filePath: string): number => statSync(path.join(exportDirectory, filePath)).size;
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  return {
    platform,
    bundleBytes: getFileSize(bundle),
    assetBytes: assets.reduce((totalBytes, asset) => totalBytes + getFileSize(asset.path), 0),
    modulePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
  };
}
