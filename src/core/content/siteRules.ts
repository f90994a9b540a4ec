import { KAABA_COORDINATES, type Coordinates } from '../geo/coordinates';
import { computeDistanceMeters } from '../geo/greatCircle';
import type { EventSummary, Journey, LocationCertainty, Site } from './contentSchema';

/** Covers Mina, Arafat, al-Ji'rana and al-Hudaybiya. */
const MAKKAH_AREA_RADIUS_M = 40_000;

export interface SiteWithEvents extends Site {
  events: EventSummary[];
}

export interface JourneyWithStops extends Journey {
  stops: EventSummary[];
}

/** A record that does not state its certainty is not trusted as an address. */
export function getLocationCertainty(record: { location_certainty?: LocationCertainty }): LocationCertainty {
  return record.location_certainty ?? 'approximate';
}

export function isLocated(event: EventSummary): boolean {
  return getLocationCertainty(event) !== 'unknown';
}

export function isInMakkahArea(coordinates: Coordinates): boolean {
  return computeDistanceMeters(coordinates, KAABA_COORDINATES) <= MAKKAH_AREA_RADIUS_M;
}

/** Returns where directions lead, or null where none may be offered. */
export function getDirectionsTarget(site: Site, certainty: LocationCertainty): Coordinates | null {
  if (certainty !== 'known' && certainty !== 'traditional') return null;
  if (site.access) return site.access.trailhead ?? null;
  return { lat: site.lat, lng: site.lng };
}

/** Keeps the order of `events`, and omits a site that has no located event. */
export function groupEventsBySite(sites: Site[], events: EventSummary[]): SiteWithEvents[] {
  const groupsById = new Map<string | undefined, SiteWithEvents>(
    sites.map((site) => [site.id, { ...site, events: [] }]),
  );
  for (const event of events.filter(isLocated)) groupsById.get(event.site_id)?.events.push(event);
  return [...groupsById.values()].filter((site) => site.events.length > 0);
}

/** Omits a stop whose event no longer exists, and a journey left without stops. */
export function resolveJourneys(journeys: Journey[], eventsById: Map<string, EventSummary>): JourneyWithStops[] {
  return journeys
    .map((journey) => ({ ...journey, stops: journey.event_ids.flatMap((eventId) => eventsById.get(eventId) ?? []) }))
    .filter((journey) => journey.stops.length > 0);
}
