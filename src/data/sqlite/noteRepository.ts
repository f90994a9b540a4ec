import type { NoteRepository } from '../../domain/repositories';
import type { Clock } from '../../domain/services/systemServices';
import type { Database } from './database';

export function createNoteRepository(database: Database, clock: Clock): NoteRepository {
  return {
    listNotes: () => database.runQuery('SELECT * FROM notes ORDER BY updated_at DESC, id DESC'),

    async saveNote({ event_id, event_title_en, event_title_ar }, text) {
      const timestamp = clock.getNow().toISOString();
      await database.runQuery(
        `INSERT INTO notes (event_id, event_title_en, event_title_ar, text, created_at, updated_at)
         VALUES (?, ?, ?, ?, ?, ?)
         ON CONFLICT (event_id) DO UPDATE SET text = excluded.text, updated_at = excluded.updated_at`,
        [event_id, event_title_en, event_title_ar, text, timestamp, timestamp],
      );
    },

    async deleteNote(eventId) {
      await database.runQuery('DELETE FROM notes WHERE event_id = ?', [eventId]);
    },
  };
}
