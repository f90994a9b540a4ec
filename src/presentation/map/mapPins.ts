import type { EventSummary, LocationCertainty, Mosque } from '../../core/content/contentSchema';
import { getLocationCertainty } from '../../core/content/siteRules';
import type { Localization } from '../i18n/formatters';
import { getTargetKey } from '../store/selectors';
import { CATEGORY_STYLES, getMosqueStyle } from '../theme/recordStyles';
import type { MapPin } from './mapTypes';

export function isAreaCertainty(certainty: LocationCertainty): boolean {
  return certainty === 'approximate' || certainty === 'unknown';
}

export function createEventPin(event: EventSummary, { selectText }: Localization): MapPin {
  const target = { target_type: 'event', target_id: event.id } as const;
  return {
    ...CATEGORY_STYLES[event.category],
    id: getTargetKey(target),
    target,
    lat: event.lat,
    lng: event.lng,
    title: selectText(event.title_en, event.title_ar),
    subtitle: selectText(event.place_name, event.place_name_ar),
    isApproximate: isAreaCertainty(getLocationCertainty(event)),
  };
}

export function createMosquePin(mosque: Mosque, { selectText }: Localization): MapPin {
  const target = { target_type: 'mosque', target_id: mosque.id } as const;
  return {
    ...getMosqueStyle(mosque),
    id: getTargetKey(target),
    target,
    lat: mosque.lat,
    lng: mosque.lng,
    title: selectText(mosque.name_en, mosque.name_ar),
    subtitle: selectText(mosque.district, mosque.district_ar),
  };
}
