import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { NOTE_LENGTH_LIMITS, noteFormSchema, type NoteSubject } from '../../../core/notes/note';
import { Button } from '../../components/Button';
import { TextArea } from '../../components/inputs/TextArea';
import { FormBody } from '../../components/layout/FormBody';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { UnsavedTextGuard } from '../../components/overlays/UnsavedTextGuard';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNote } from '../../store/selectors';
import { deleteNote, saveNote } from '../../store/thunks/userDataThunks';
import { useEventSummary } from '../event/useEvent';

interface NoteFormProps {
  subject: NoteSubject;
  isNew: boolean;
  storedText: string;
  isOrphaned: boolean;
}

function NoteForm({ subject, isNew, storedText, isOrphaned }: NoteFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t, selectText } = useLocalization();
  const navigation = useAppNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    // An untouched editor follows a save made in another, so that it cannot restore old text.
    values: { text: storedText },
    resetOptions: { keepDirtyValues: true },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const eventTitle = selectText(subject.event_title_en, subject.event_title_ar);

  // Leaving waits for a render, so that the unsaved-text guard is off by then.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitNote = handleSubmit(({ text }) =>
    dispatch(saveNote(subject, text)).then(
      () => setIsFinished(true),
      () => setError('root', { type: 'storage' }),
    ),
  );

  async function confirmDelete(): Promise<void> {
    setIsConfirmingDelete(false);
    setIsFinished(await dispatch(deleteNote(subject.event_id)));
  }

  return (
    <PushedScreen title={t(isNew ? 'notes.add' : 'notes.edit')}>
      <FormBody
        submitLabel={t('notes.save')}
        onSubmit={submitNote}
        isSubmitting={formState.isSubmitting}
        hasFailed={Boolean(formState.errors.root)}
      >
        {isOrphaned ? (
          <Notice icon="unlink" title={eventTitle} message={t('notes.orphanedMessage')} />
        ) : (
          <RowGroup>
            <LinkRow
              icon="book-open"
              title={eventTitle}
              onPress={() => navigation.navigate('EventDetail', { eventId: subject.event_id })}
            />
          </RowGroup>
        )}
        <TextArea
          label={t('notes.yourNote')}
          placeholder={t('notes.placeholder')}
          limits={NOTE_LENGTH_LIMITS}
          autoFocus={isNew}
          value={field.value}
          isInvalid={fieldState.invalid}
          onChange={field.onChange}
        />
        {!isNew && (
          <Button
            variant="plainDanger"
            icon="trash-alt"
            label={t('notes.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormBody>
      <UnsavedTextGuard hasUnsavedText={formState.isDirty && !isFinished} />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        icon="trash-alt"
        title={t('notes.deleteTitle')}
        message={t('notes.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </PushedScreen>
  );
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { eventId } = route.params;
  const event = useEventSummary(eventId);
  const storedNote = useAppSelector((state) => selectNote(state, eventId));
  const [isNew] = useState(!storedNote);
  // Kept from the first render, so that typed text survives an update that deletes the event.
  const [subject] = useState(
    event
      ? { event_id: eventId, event_title_en: event.title_en, event_title_ar: event.title_ar }
      : storedNote,
  );
  return subject ? (
    <NoteForm subject={subject} isNew={isNew} storedText={storedNote?.text ?? ''} isOrphaned={!event} />
  ) : (
    <MissingRecordScreen kind="event" />
  );
}
