import { parseSettings, type Settings } from '../../core/settings/settings';
import type { SettingsRepository } from '../../domain/repositories';
import type { LocaleService } from '../../domain/services/systemServices';
import type { JsonItem } from './jsonItem';

/** Stores only what the user changed, and keeps fields that this build does not know. */
export function createSettingsRepository(item: JsonItem, locale: LocaleService): SettingsRepository {
  const applyDefaults = (stored: object): Settings => parseSettings(stored, locale.getLanguageCode());
  return {
    getSettings: async () => applyDefaults(await item.readValue()),
    updateSettings: async (createPatch) =>
      applyDefaults(
        await item.updateValue((stored) => ({ ...stored, ...createPatch(applyDefaults(stored)) })),
      ),
  };
}
