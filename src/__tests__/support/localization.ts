import type { Language } from '../../core/text/language';
import { createLocalization, type FormatSettings } from '../../presentation/i18n/formatters';
import { createI18n } from '../../presentation/i18n/i18n';

export function createTestLocalization(language: Language, settings: Partial<FormatSettings> = {}) {
  return createLocalization(createI18n(language).t, {
    language,
    unit: 'km',
    clock24: false,
    hijri_offset: 0,
    ...settings,
  });
}
