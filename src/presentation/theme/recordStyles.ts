import type {
  EventCategory,
  Illustration,
  LocationCertainty,
  Mosque,
} from '../../core/content/contentSchema';
import type { IconName } from '../components/Icon';
import type { Tone } from './colors';

export interface RecordStyle {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_STYLES: Record<EventCategory, RecordStyle> = {
  battle: { icon: 'shield-alt', tone: 'red' },
  conquest: { icon: 'flag', tone: 'blue' },
  life_event: { icon: 'seedling', tone: 'primary' },
  revelation: { icon: 'book-open', tone: 'gold' },
  other: { icon: 'scroll', tone: 'violet' },
};

export const CERTAINTY_STYLES: Record<LocationCertainty, RecordStyle> = {
  known: { icon: 'check', tone: 'primary' },
  traditional: { icon: 'landmark', tone: 'gold' },
  approximate: { icon: 'dot-circle', tone: 'blue' },
  unknown: { icon: 'question', tone: 'secondary' },
};

export const ILLUSTRATION_ICONS: Record<Illustration, IconName> = {
  kaaba: 'kaaba',
  mountain: 'mountain',
  valley: 'map-marker-alt',
  desert_road: 'road',
  oasis: 'leaf',
  mosque: 'mosque',
};

export function getMosqueStyle(mosque: Mosque): RecordStyle {
  return { icon: 'mosque', tone: mosque.is_historic ? 'gold' : 'primary' };
}
