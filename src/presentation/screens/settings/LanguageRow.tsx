import { useState, type ReactElement } from 'react';
import { LANGUAGES, type Language } from '../../../core/text/language';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet, SheetBody } from '../../components/overlays/Sheet';
import { RadioCards } from '../../components/RadioCards';
import { LinkRow } from '../../components/rows/LinkRow';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch } from '../../store/hooks';
import { changeLanguage } from '../../store/thunks/settingsThunks';

/** A change of language reloads the app, so the sheet asks first. */
export function LanguageRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { t, language } = useLocalization();
  const [pendingLanguage, setPendingLanguage] = useState<Language | null>(null);
  const selectedLanguage = pendingLanguage ?? language;

  function applyLanguage(): void {
    setPendingLanguage(null);
    void dispatch(changeLanguage(selectedLanguage));
  }

  return (
    <>
      <LinkRow
        icon="language"
        title={t('settings.language')}
        subtitle={t(`languages.${language}.label`)}
        onPress={() => setPendingLanguage(language)}
      />
      <Sheet
        isVisible={pendingLanguage !== null}
        title={t('settings.language')}
        onClose={() => setPendingLanguage(null)}
      >
        <SheetBody>
          <RadioCards
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({
              value,
              ...t(`languages.${value}`, { returnObjects: true }),
            }))}
            value={selectedLanguage}
            onChange={setPendingLanguage}
          />
          <Notice tone="secondary" message={t('settings.restartMessage')} />
          <Button
            label={t('settings.restart')}
            isDisabled={selectedLanguage === language}
            onPress={applyLanguage}
          />
        </SheetBody>
      </Sheet>
    </>
  );
}
