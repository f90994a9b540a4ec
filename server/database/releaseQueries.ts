import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { ContentVersion } from '../../src/core/content/contentSchema';
import type { Release } from '../publishing/release';
import type { Database } from './connection';

interface ReleaseRow extends ContentVersion {
  sha256: string;
  gzip_body: Buffer;
  brotli_body: Buffer;
}

interface ReleaseSummary extends ContentVersion {
  published_at: Date;
}

export async function findLatestVersion(database: Database): Promise<ContentVersion | null> {
  const { rows } = await database.query<ContentVersion>(
    'SELECT version, item_count FROM content_releases ORDER BY version DESC LIMIT 1',
  );
  return rows[0] ?? null;
}

export async function findRelease(database: Database, version: number): Promise<Release | null> {
  const { rows } = await database.query<ReleaseRow>(
    'SELECT version, item_count, sha256, gzip_body, brotli_body FROM content_releases WHERE version = $1',
    [version],
  );
  if (!rows[0]) return null;
  const { gzip_body, brotli_body, ...metadata } = rows[0];
  const identity = await promisify(gunzip)(gzip_body);
  return { ...metadata, bodies: { br: brotli_body, gzip: gzip_body, identity } };
}

export async function listReleases(database: Database): Promise<ReleaseSummary[]> {
  const { rows } = await database.query<ReleaseSummary>(
    'SELECT version, item_count, published_at FROM content_releases ORDER BY version DESC',
  );
  return rows;
}

/** Returns false, and stores nothing, when another release already follows `previousVersion` (0 for none). */
export async function insertRelease(
  database: Database,
  release: Release,
  previousVersion: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO content_releases (version, previous_version, item_count, sha256, gzip_body, brotli_body)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [
      release.version,
      previousVersion,
      release.item_count,
      release.sha256,
      release.bodies.gzip,
      release.bodies.br,
    ],
  );
  return rowCount === 1;
}
