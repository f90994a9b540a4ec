import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { LinkRow } from '../../components/rows/LinkRow';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch } from '../../store/hooks';
import { clearUserData } from '../../store/thunks/settingsThunks';

export function ClearDataRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    setIsConfirming(false);
    void dispatch(clearUserData());
  }

  return (
    <>
      <LinkRow
        isDanger
        icon="trash-alt"
        title={t('settings.clearData')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="trash-alt"
        title={t('settings.clearTitle')}
        message={t('settings.clearMessage')}
        confirmLabel={t('settings.clearConfirm')}
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
