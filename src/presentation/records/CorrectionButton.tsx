import type { ReactElement } from 'react';
import type { Target } from '../../core/content/contentSchema';
import { Button } from '../components/Button';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppNavigation } from '../routes';

export function CorrectionButton({ target }: { target?: Target }): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="plain"
      label={t('feedback.suggestCorrection')}
      onPress={() => navigation.navigate('SendFeedback', { category: 'correction', target })}
    />
  );
}
