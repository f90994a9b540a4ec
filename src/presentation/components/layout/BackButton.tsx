import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { IconButton, type IconButtonSurface } from '../IconButton';

export function BackButton({ surface }: { surface?: IconButtonSurface }): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="arrow-left"
      color="onBar"
      surface={surface}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
