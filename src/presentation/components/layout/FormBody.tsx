import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { CONTENT_CLASS_NAME } from './contentWidth';
import { ScrollBody } from './ScrollBody';

interface FormBodyProps extends PropsWithChildren {
  submitLabel: string;
  isSubmitting: boolean;
  /** Whether the last submission could not be stored. */
  hasFailed: boolean;
  onSubmit(): void;
}

/** The fields scroll; the submit button stays in view, above the keyboard. */
export function FormBody({
  submitLabel,
  isSubmitting,
  hasFailed,
  onSubmit,
  children,
}: FormBodyProps): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <View className={`${CONTENT_CLASS_NAME} gap-2 px-4 pb-3 pt-2`}>
        {hasFailed && <Notice tone="red" icon="exclamation-circle" message={t('form.saveFailed')} />}
        <Button label={submitLabel} isDisabled={isSubmitting} onPress={onSubmit} />
      </View>
    </>
  );
}
