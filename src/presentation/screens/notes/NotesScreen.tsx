import { useMemo, type ReactElement } from 'react';
import type { Note } from '../../../core/notes/note';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { GroupedList } from '../../components/rows/GroupedList';
import { LinkRow } from '../../components/rows/LinkRow';
import { FullStateMessage } from '../../components/StateMessage';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { openTabList, useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectEventsById } from '../../store/selectors';

export function NotesScreen(): ReactElement {
  const { t, selectText } = useLocalization();
  const navigation = useAppNavigation();
  const notes = useAppSelector((state) => state.userData.notes);
  const eventsById = useAppSelector(selectEventsById);
  const sections = useMemo(
    () => [
      { title: t('notes.onEvents'), items: notes.filter((note) => eventsById.has(note.event_id)) },
      { title: t('notes.orphaned'), items: notes.filter((note) => !eventsById.has(note.event_id)) },
    ],
    [notes, eventsById, t],
  );

  function renderNote(note: Note): ReactElement {
    return (
      <LinkRow
        icon={eventsById.has(note.event_id) ? 'pen' : 'unlink'}
        tone={eventsById.has(note.event_id) ? 'primary' : 'secondary'}
        title={selectText(note.event_title_en, note.event_title_ar)}
        subtitle={note.text}
        subtitleLineLimit={3}
        onPress={() => navigation.navigate('NoteEditor', { eventId: note.event_id })}
      />
    );
  }

  return (
    <PushedScreen title={t('notes.title')}>
      {notes.length === 0 ? (
        <FullStateMessage
          icon="pen"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
          actions={[
            { label: t('common.browse.biography'), onPress: () => openTabList(navigation, 'biography') },
          ]}
        />
      ) : (
        <GroupedList sections={sections} getKey={(note) => note.event_id} renderRow={renderNote} />
      )}
    </PushedScreen>
  );
}
