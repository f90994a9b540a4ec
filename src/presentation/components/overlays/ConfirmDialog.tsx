import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { StateMessage } from '../StateMessage';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useLocalization();
  const { isVisible, icon, title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  return (
    <Overlay isVisible={isVisible} title={title} onClose={onCancel}>
      <View className="m-auto max-h-[85%] w-[88%] max-w-sm rounded-3xl bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-5 pt-6" tabIndex={0}>
          <StateMessage icon={icon} tone="red" title={title} message={message} />
        </ScrollView>
        <View className="flex-row flex-wrap gap-2 px-5 pb-5 pt-1">
          <Button
            isFlexible
            variant="outlined"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <Button isFlexible variant="danger" label={confirmLabel} onPress={onConfirm} />
        </View>
      </View>
    </Overlay>
  );
}
