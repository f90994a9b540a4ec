import type { Language } from '../../core/text/language';
import type { KeyValueStorage } from '../services/storageServices';
import type { LayoutDirectionService } from '../services/systemServices';

const RELOAD_GUARD_KEY = 'direction_reload_language';

/**
 * Reloads the app when its layout direction does not match `language`, and returns whether it did.
 * A reload that leaves the direction wrong is not repeated at once, which would be an endless loop.
 */
export async function applyLayoutDirection(
  language: Language,
  layoutDirection: LayoutDirectionService,
  storage: KeyValueStorage,
): Promise<boolean> {
  const isRightToLeft = language === 'ar';
  const reloadLanguage = await storage.getItem(RELOAD_GUARD_KEY);
  if (layoutDirection.isRightToLeft === isRightToLeft || reloadLanguage === language) {
    if (reloadLanguage !== null) await storage.removeItem(RELOAD_GUARD_KEY);
    return false;
  }
  await storage.setItem(RELOAD_GUARD_KEY, language);
  await layoutDirection.reloadWithDirection(isRightToLeft);
  return true;
}
