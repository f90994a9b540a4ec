import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the screen is left by any route: the back arrow, a swipe, Android's back button or a tab. */
export function UnsavedTextGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function discardText(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmDialog
      isVisible={pendingAction !== null}
      icon="eraser"
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepWriting')}
      onConfirm={discardText}
      onCancel={() => setPendingAction(null)}
    />
  );
}
