// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n, type PostProcessorModule } from 'i18next';
import { localizeDigits } from '../../core/format/localizedText';
import type { Language } from '../../core/text/language';
import arabicStrings from './ar.json';
import englishStrings from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export function createI18n(language: Language): i18n {
  const digitProcessor: PostProcessorModule = {
    type: 'postProcessor',
    // i18next keeps one registry of processors for all instances.
    name: `digits-${language}`,
    process: (text) => localizeDigits(text, language),
  };
  const instance = createInstance().use(digitProcessor);
  void instance.init({
    lng: language,
    resources: { ar: { translation: arabicStrings }, en: { translation: englishStrings } },
    initAsync: false,
    postProcess: digitProcessor.name,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
