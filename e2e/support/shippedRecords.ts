import { SHIPPED_CONTENT } from './fixtures';

function getById<T extends { id: string }>(records: T[], id: string) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Error(`The shipped content has no record with id "${id}"`);
  return record;
}

export const getEvent = (id: string) => getById(SHIPPED_CONTENT.events, id);
export const getMosque = (id: string) => getById(SHIPPED_CONTENT.mosques, id);
export const getSite = (id: string) => getById(SHIPPED_CONTENT.sites, id);
export const getJourney = (id: string) => getById(SHIPPED_CONTENT.journeys, id);

export const FIRST_EVENT = SHIPPED_CONTENT.events[0]!;
export const LAST_EVENT = SHIPPED_CONTENT.events.at(-1)!;

export function listSiteEvents(siteId: string) {
  return SHIPPED_CONTENT.events.filter(
    (event) => event.site_id === siteId && event.location_certainty !== 'unknown',
  );
}

export function getFirstParagraph(text: string) {
  return text.split('\n')[0]!;
}
