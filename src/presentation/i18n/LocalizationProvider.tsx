import { createContext, useContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';
import { createLocalization, type FormatSettings, type Localization } from './formatters';
import { createI18n } from './i18n';

const LocalizationContext = createContext<Localization | null>(null);

function selectFormatSettings({ settings }: RootState): FormatSettings {
  const { language, unit, clock24, hijri_offset } = settings;
  return { language, unit, clock24, hijri_offset };
}

export function LocalizationProvider({ children }: PropsWithChildren): ReactElement {
  const settings = useAppSelector(selectFormatSettings, shallowEqual);
  const i18n = useMemo(() => createI18n(settings.language), [settings.language]);
  const { t } = useTranslation(undefined, { i18n });
  const localization = useMemo(() => createLocalization(t, settings), [t, settings]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a LocalizationProvider ancestor');
  return localization;
}
