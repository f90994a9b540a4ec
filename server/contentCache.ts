import type { ContentVersion } from '../src/core/content/contentSchema';
import type { Release } from './publishing/release';
import type { ServerRepository } from './repository';

const LATEST_VERSION_TTL_MS = 1000;
const MAX_CACHED_RELEASES = 4;

/** Caches content lookups in memory. Promises are cached, so concurrent requests share one query. */
export function withContentCache(
  repository: ServerRepository,
  getTimeMs: () => number = () => performance.now(),
): ServerRepository {
  let latestVersion: { result: Promise<ContentVersion | null>; expiresAtMs: number } | undefined;
  const releases = new Map<number, Release>();
  const pendingLookups = new Map<number, Promise<Release | null>>();

  async function loadRelease(version: number): Promise<Release | null> {
    const release = await repository.findRelease(version);
    // A miss is not cached: that version may be published next.
    if (release) releases.set(version, release);
    if (releases.size > MAX_CACHED_RELEASES) releases.delete(Math.min(...releases.keys()));
    return release;
  }

  return {
    ...repository,
    findLatestVersion() {
      const nowMs = getTimeMs();
      if (!latestVersion || nowMs >= latestVersion.expiresAtMs) {
        latestVersion = {
          result: repository.findLatestVersion(),
          expiresAtMs: nowMs + LATEST_VERSION_TTL_MS,
        };
      }
      return latestVersion.result;
    },
    async findRelease(version) {
      const cached = releases.get(version) ?? pendingLookups.get(version);
      if (cached) return cached;
      const lookup = loadRelease(version).finally(() => pendingLookups.delete(version));
      pendingLookups.set(version, lookup);
      return lookup;
    },
  };
}
