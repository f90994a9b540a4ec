import type { FeedbackInput, FeedbackRequest } from '../../src/core/feedback/feedbackSchema';
import type { Database } from './connection';

export interface FeedbackMessage extends FeedbackInput {
  /** A bigint, which pg returns as a string. */
  id: string;
  received_at: Date;
  resolved_at: Date | null;
}

/** A concurrent repeat of `client_id` waits for the first insert's commit, then does nothing. */
export async function insertFeedback(database: Database, request: FeedbackRequest): Promise<void> {
  await database.query(
    `INSERT INTO feedback (client_id, category, target_type, target_id, text)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT (client_id) DO NOTHING`,
    [request.client_id, request.category, request.target_type, request.target_id, request.text],
  );
}

/** Returns the newest messages first, and all of them when `limit` is null. */
export async function listFeedback(
  database: Database,
  { includeResolved, limit }: { includeResolved: boolean; limit: number | null },
): Promise<FeedbackMessage[]> {
  const { rows } = await database.query<FeedbackMessage>(
    `SELECT id, category, target_type, target_id, text, received_at, resolved_at FROM feedback
     WHERE $1 OR resolved_at IS NULL ORDER BY id DESC LIMIT $2`,
    [includeResolved, limit],
  );
  return rows;
}

export async function findUnknownFeedbackIds(database: Database, ids: number[]): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT unnest($1::bigint[]) AS id EXCEPT SELECT id FROM feedback ORDER BY id',
    [ids],
  );
  return rows.map((row) => row.id);
}

export async function resolveFeedback(database: Database, ids: number[]): Promise<void> {
  await database.query('UPDATE feedback SET resolved_at = now() WHERE id = ANY($1) AND resolved_at IS NULL', [
    ids,
  ]);
}
