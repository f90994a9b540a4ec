import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BiographyEvent, EventSummary, Site } from '../../../core/content/contentSchema';
import { isLocated } from '../../../core/content/siteRules';
import { useDependencies } from '../../services';
import { useAppSelector } from '../../store/hooks';
import { selectEventsById } from '../../store/selectors';

export function useEventSummary(eventId: string): EventSummary | undefined {
  return useAppSelector((state) => selectEventsById(state).get(eventId));
}

/** An event whose location is unknown is pinned to a site, but did not happen there. */
export function useEventSite(event: EventSummary): Site | undefined {
  return useAppSelector((state) =>
    state.content.sites.find((site) => isLocated(event) && site.id === event.site_id),
  );
}

/** Reads the long texts from the database, and again after a content update. */
export function useFullEvent(eventId: string): UseQueryResult<BiographyEvent | null> {
  const { repositories } = useDependencies();
  const contentVersion = useAppSelector((state) => state.content.version?.version);
  return useQuery({
    queryKey: ['event', eventId, contentVersion],
    queryFn: () => repositories.content.findEvent(eventId),
    placeholderData: keepPreviousData,
  });
}
