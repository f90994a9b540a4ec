import type { ReactElement } from 'react';
import type { Target } from '../../core/content/contentSchema';
import { Button } from '../components/Button';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppNavigation } from '../routes';

/** Feedback links only to an event or a mosque, so a site is named at the start of `text`. */
export function CorrectionButton(subject: { target: Target } | { text: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="plain"
      label={t('feedback.suggestCorrection')}
      onPress={() => navigation.navigate('SendFeedback', { category: 'correction', ...subject })}
    />
  );
}
