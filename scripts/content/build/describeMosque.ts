import { KAABA_COORDINATES } from '../../../src/core/geo/coordinates';
import {
  computeBearingDegrees,
  computeDistanceMeters,
  getCompassPoint,
  type CompassPoint,
} from '../../../src/core/geo/greatCircle';
import type { Language } from '../../../src/core/text/language';
import type { MosqueRow } from '../input/mosqueTable';
import { lowercaseArticle } from './placeNames';

type BilingualText = Record<Language, string>;

const DIRECTION_NAMES: Record<CompassPoint, BilingualText> = {
  north: { en: 'north', ar: 'الشمال' },
  north_east: { en: 'north-east', ar: 'الشمال الشرقي' },
  east: { en: 'east', ar: 'الشرق' },
  south_east: { en: 'south-east', ar: 'الجنوب الشرقي' },
  south: { en: 'south', ar: 'الجنوب' },
  south_west: { en: 'south-west', ar: 'الجنوب الغربي' },
  west: { en: 'west', ar: 'الغرب' },
  north_west: { en: 'north-west', ar: 'الشمال الغربي' },
};

/** Rounds to 100 m. Arabic takes the same noun form after every hundred, and كم does not inflect. */
function formatRoundedDistance(meters: number): BilingualText {
  const hundreds = Math.max(1, Math.round(meters / 100));
  return hundreds < 10
    ? { en: `${hundreds * 100} m`, ar: `${hundreds * 100} متر` }
    : { en: `${hundreds / 10} km`, ar: `${hundreds / 10} كم` };
}

/** States a mosque's district, and its distance and direction from the Haram. */
export function describeMosque(row: Pick<MosqueRow, 'lat' | 'lng' | 'district' | 'district_ar'>): BilingualText {
  const distance = formatRoundedDistance(computeDistanceMeters(KAABA_COORDINATES, row));
  const direction = DIRECTION_NAMES[getCompassPoint(computeBearingDegrees(KAABA_COORDINATES, row))];
  const districtEn = row.district ? ` in the ${lowercaseArticle(row.district)} district,` : '';
  const districtAr = row.district_ar ? ` في حي ${row.district_ar}،` : '';
  return {
    en: `A mosque${districtEn} about ${distance.en} ${direction.en} of al-Masjid al-Haram in a straight line.`,
    ar: `مسجد${districtAr} يقع إلى ${direction.ar} من المسجد الحرام، على بُعد نحو ${distance.ar} في خط مستقيم.`,
  };
}
