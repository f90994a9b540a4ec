import type { FavouriteRepository } from '../../domain/repositories';
import type { Clock } from '../../domain/services/systemServices';
import type { Database } from './database';

export function createFavouriteRepository(database: Database, clock: Clock): FavouriteRepository {
  return {
    listFavourites: () => database.runQuery('SELECT target_type, target_id FROM favourites ORDER BY id DESC'),

    toggleFavourite: ({ target_type, target_id }) =>
      database.runTransaction(async (connection) => {
        const deletedRows = await connection.runQuery(
          'DELETE FROM favourites WHERE target_type = ? AND target_id = ? RETURNING id',
          [target_type, target_id],
        );
        if (deletedRows.length > 0) return;
        await connection.runQuery(
          'INSERT INTO favourites (target_type, target_id, created_at) VALUES (?, ?, ?)',
          [target_type, target_id, clock.getNow().toISOString()],
        );
      }),
  };
}
