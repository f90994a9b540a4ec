import { DatabaseUnavailableError, type ServerRepository } from '../repository';
import { describeDatabaseError, type Database } from './connection';
import { insertFeedback } from './feedbackQueries';
import { findLatestVersion, findRelease } from './releaseQueries';

// Input is validated before it reaches a query, so a failed query is the database's fault and worth a retry.
function throwUnavailableError(error: unknown): never {
  throw new DatabaseUnavailableError(describeDatabaseError(error));
}

export function createPostgresRepository(database: Database): ServerRepository {
  return {
    findLatestVersion: () => findLatestVersion(database).catch(throwUnavailableError),
    findRelease: (version) => findRelease(database, version).catch(throwUnavailableError),
    saveFeedback: (request) => insertFeedback(database, request).catch(throwUnavailableError),
    async checkConnection() {
      await database.query('SELECT 1').catch(throwUnavailableError);
    },
  };
}
