import { createSelector } from '@reduxjs/toolkit';
import type { EventSummary, Mosque, Target } from '../../core/content/contentSchema';
import { indexById } from '../../core/content/recordIndex';
import { groupEventsBySite, resolveJourneys } from '../../core/content/siteRules';
import type { Note } from '../../core/notes/note';
import type { PrayerOptions } from '../../core/prayer/prayerTypes';
import { buildSearchIndex } from '../../core/search/contentSearch';
import { getLocationStatus, type LocationStatus } from '../../domain/locationStatus';
import type { RootState } from './store';

export type ContentRecord =
  | { target_type: 'event'; target_id: string; event: EventSummary }
  | { target_type: 'mosque'; target_id: string; mosque: Mosque };

export function getTargetKey({ target_type, target_id }: Target): string {
  return `${target_type}:${target_id}`;
}

export const selectEvents = (state: RootState): EventSummary[] => state.content.events;
export const selectMosques = (state: RootState): Mosque[] => state.content.mosques;
export const selectEventsById = createSelector([selectEvents], indexById);
export const selectMosquesById = createSelector([selectMosques], indexById);

export const selectSitesWithEvents = createSelector(
  [(state: RootState) => state.content.sites, selectEvents],
  groupEventsBySite,
);

export const selectJourneys = createSelector(
  [(state: RootState) => state.content.journeys, selectEventsById],
  resolveJourneys,
);

/** Built at the first search, and again after a content update. */
export const selectSearchIndex = createSelector([selectEvents, selectMosques], (events, mosques) =>
  buildSearchIndex({ events, mosques }),
);

/** Selects a function that looks up the records of targets, and omits those that no longer exist. */
export const selectRecordResolver = createSelector(
  [selectEventsById, selectMosquesById],
  (eventsById, mosquesById) => (targets: Target[]) =>
    targets.flatMap(({ target_type, target_id }): ContentRecord[] => {
      if (target_type === 'event') {
        const event = eventsById.get(target_id);
        return event ? [{ target_type, target_id, event }] : [];
      }
      const mosque = mosquesById.get(target_id);
      return mosque ? [{ target_type, target_id, mosque }] : [];
    }),
);

export const selectFavouriteKeys = createSelector(
  [(state: RootState) => state.userData.favourites],
  (favourites) => new Set(favourites.map(getTargetKey)),
);

export function selectNote(state: RootState, eventId: string): Note | undefined {
  return state.userData.notes.find((note) => note.event_id === eventId);
}

export function selectLocationStatus({ location }: RootState): LocationStatus {
  return getLocationStatus(location.access, location.throttledFix, location.hasTimedOut);
}

export const selectPrayerOptions = createSelector(
  [
    (state: RootState) => state.settings.method,
    (state: RootState) => state.settings.asr,
    (state: RootState) => state.settings.prayer_offsets,
    (state: RootState) => state.settings.hijri_offset,
  ],
  (method, asr, prayer_offsets, hijri_offset): Required<PrayerOptions> => ({
    method,
    asr,
    prayer_offsets,
    hijri_offset,
  }),
);
