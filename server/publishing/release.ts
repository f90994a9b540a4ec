import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import {
  getContentVersion,
  type ContentPayload,
  type ContentVersion,
} from '../../src/core/content/contentSchema';

/** The version that the first build of the app bundles. */
export const FIRST_BUNDLED_VERSION = 1;

/** In order of preference. */
export const CONTENT_ENCODINGS = ['br', 'gzip', 'identity'] as const;

/** A published version, with its response body in each encoding. */
export interface Release extends ContentVersion {
  sha256: string;
  bodies: Record<(typeof CONTENT_ENCODINGS)[number], Buffer>;
}

export async function encodeRelease(
  payload: ContentPayload,
  brotliQuality: number = constants.BROTLI_MAX_QUALITY,
): Promise<Release> {
  const json = Buffer.from(JSON.stringify(payload));
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: brotliQuality } }),
    promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  return {
    ...getContentVersion(payload),
    sha256: createHash('sha256').update(json).digest('hex'),
    bodies: { br: brotliBody, gzip: gzipBody, identity: json },
  };
}

export function decodeRelease(release: Release): ContentPayload {
  return JSON.parse(release.bodies.identity.toString()) as ContentPayload;
}
