import { parseContentUpdate, shouldApplyBundledContent } from '../../core/content/contentUpdate';
import type { ContentRepository } from '../repositories';
import type { BundledContent } from '../services/deviceServices';
import type { PublisherApi } from '../services/publisherApi';

/** Loads the bundled payload only when it must replace the stored content. */
export async function installBundledContent(
  repository: ContentRepository,
  bundled: BundledContent,
): Promise<void> {
  const storedVersion = await repository.getVersion();
  if (!shouldApplyBundledContent(bundled.manifest, storedVersion)) return;
  try {
    await repository.applyUpdate(
      parseContentUpdate(bundled.loadPayload(), bundled.manifest),
      bundled.manifest.hash,
    );
  } catch (error) {
    // With earlier content stored, the app stays usable and the next launch tries again.
    if (!storedVersion) throw error;
  }
}

/** Returns whether newer content was applied. Rejects, with the stored content unchanged, on any failure. */
export async function downloadNewerContent(
  repository: ContentRepository,
  api: PublisherApi,
): Promise<boolean> {
  const latestVersion = await api.fetchContentVersion();
  const storedVersion = await repository.getVersion();
  if (latestVersion.version <= (storedVersion?.version ?? 0)) return false;
  const payload = await api.fetchContentPayload(latestVersion.version);
  await repository.applyUpdate(parseContentUpdate(payload, latestVersion), null);
  return true;
}
