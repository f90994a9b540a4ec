import type { Repositories } from '../domain/repositories';
import type { DeviceServices } from '../domain/services/deviceServices';
import { createFixRepository } from './keyValue/fixRepository';
import { createJsonItem } from './keyValue/jsonItem';
import { createSettingsRepository } from './keyValue/settingsRepository';
import { createContentRepository } from './sqlite/contentRepository';
import { createDatabase } from './sqlite/database';
import { createFavouriteRepository } from './sqlite/favouriteRepository';
import { createFeedbackRepository } from './sqlite/feedbackRepository';
import { createNoteRepository } from './sqlite/noteRepository';

type StorageServices = Pick<DeviceServices, 'openDatabase' | 'keyValueStorage' | 'clock' | 'locale'>;

export function createRepositories({
  openDatabase,
  keyValueStorage,
  clock,
  locale,
}: StorageServices): Repositories {
  const database = createDatabase(openDatabase);
  const settingsItem = createJsonItem(keyValueStorage, 'settings');
  const fixItem = createJsonItem(keyValueStorage, 'last_fix');
  return {
    content: createContentRepository(database, clock),
    favourites: createFavouriteRepository(database, clock),
    feedback: createFeedbackRepository(database, clock),
    fix: createFixRepository(fixItem),
    notes: createNoteRepository(database, clock),
    settings: createSettingsRepository(settingsItem, locale),

    async deleteUserData() {
      await database.runTransaction((connection) =>
        connection.executeScript('DELETE FROM favourites; DELETE FROM notes; DELETE FROM feedback_drafts'),
      );
      await settingsItem.deleteValue();
      await fixItem.deleteValue();
    },
  };
}
