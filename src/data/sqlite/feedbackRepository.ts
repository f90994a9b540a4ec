import type { FeedbackRepository } from '../../domain/repositories';
import type { Clock } from '../../domain/services/systemServices';
import type { Database } from './database';

export function createFeedbackRepository(database: Database, clock: Clock): FeedbackRepository {
  return {
    listDrafts: () => database.runQuery('SELECT * FROM feedback_drafts ORDER BY id DESC'),

    async addDraft({ category, target_type, target_id, text }) {
      await database.runQuery(
        'INSERT INTO feedback_drafts (category, target_type, target_id, text, created_at) VALUES (?, ?, ?, ?, ?)',
        [category, target_type, target_id, text, clock.getNow().toISOString()],
      );
    },

    async updateStatus(draftId, { state, attempts, next_attempt_at }) {
      await database.runQuery(
        'UPDATE feedback_drafts SET state = ?, attempts = ?, next_attempt_at = ? WHERE id = ?',
        [state, attempts, next_attempt_at, draftId],
      );
    },

    async requeueInterruptedDrafts() {
      await database.runQuery("UPDATE feedback_drafts SET state = 'queued' WHERE state = 'sending'");
    },
  };
}
