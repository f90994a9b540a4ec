import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Target } from '../../../core/content/contentSchema';
import {
  FEEDBACK_CATEGORIES,
  FEEDBACK_LENGTH_LIMITS,
  feedbackInputSchema,
  getFeedbackTarget,
} from '../../../core/feedback/feedbackSchema';
import { TextArea } from '../../components/inputs/TextArea';
import { FormBody } from '../../components/layout/FormBody';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { UnsavedTextGuard } from '../../components/overlays/UnsavedTextGuard';
import { RowGroup } from '../../components/rows/RowGroup';
import { Footnote, Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { queueFeedback } from '../../store/thunks/userDataThunks';
import { DraftRow } from './DraftRow';
import { TargetPicker } from './TargetPicker';

export function SendFeedbackScreen({ route }: ScreenProps<'SendFeedback'>): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const drafts = useAppSelector((state) => state.userData.drafts);
  const { control, handleSubmit, setValue, setError, reset, formState } = useForm({
    resolver: zodResolver(feedbackInputSchema),
    defaultValues: {
      category: route.params?.category ?? 'suggestion',
      target_type: null,
      target_id: null,
      text: route.params?.text ?? '',
      ...route.params?.target,
    },
  });
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: textField, fieldState: textState } = useController({ control, name: 'text' });
  const target = getFeedbackTarget(useWatch({ control }));

  function setTarget(nextTarget: Target | null): void {
    setValue('target_type', nextTarget?.target_type ?? null);
    setValue('target_id', nextTarget?.target_id ?? null);
  }

  const submitFeedback = handleSubmit(async (input) => {
    try {
      await dispatch(queueFeedback(input));
      Keyboard.dismiss();
    } catch {
      setError('root', { type: 'storage' });
    }
  });

  // react-hook-form requires a reset to follow the submission, not to run inside it.
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset();
  }, [formState.isSubmitSuccessful, reset]);

  return (
    <PushedScreen title={t('feedback.title')}>
      <FormBody
        submitLabel={t('feedback.send')}
        onSubmit={submitFeedback}
        isSubmitting={formState.isSubmitting}
        hasFailed={Boolean(formState.errors.root)}
      >
        <SegmentedControl
          isFullWidth
          label={t('feedback.categoryLabel')}
          options={FEEDBACK_CATEGORIES.map((value) => ({ value, label: t(`feedback.categories.${value}`) }))}
          value={categoryField.value}
          onChange={categoryField.onChange}
        />
        <TargetPicker target={target} onChange={setTarget} />
        <TextArea
          label={t('feedback.messageLabel')}
          placeholder={t(`feedback.placeholders.${categoryField.value}`)}
          limits={FEEDBACK_LENGTH_LIMITS}
          value={textField.value}
          isInvalid={textState.invalid}
          onChange={textField.onChange}
        />
        <Footnote>{t('feedback.privacy')}</Footnote>
        {drafts.length > 0 && (
          <Section title={t('feedback.yourMessages')}>
            <RowGroup>
              {drafts.map((draft) => (
                <DraftRow key={draft.id} draft={draft} />
              ))}
            </RowGroup>
          </Section>
        )}
      </FormBody>
      <UnsavedTextGuard hasUnsavedText={textState.isDirty} />
    </PushedScreen>
  );
}
