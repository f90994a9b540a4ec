import { splitIntoTerms } from '../../../src/core/search/foldText';
import { MOSQUE_WORDS } from '../../../src/core/search/mosqueWords';
import { hasArabicLetter } from '../../../src/core/text/arabicScript';
import { hasLatinLetter } from '../input/fieldSchemas';

interface MosqueNames {
  name_en?: string;
  name_ar?: string;
}

const IGNORED_WORDS = [...MOSQUE_WORDS, 'the', 'of', 'al', 'el', 'ad', 'an', 'ar', 'as', 'ash', 'at', 'az'];
const MAX_GENERATED_ID_LENGTH = 80;

/** Returns the form in which names are compared: "Masjid an-Nur" and "Al-Nur Mosque" are equal, and "Masjid" is empty. */
export function createNameKey(name: string): string {
  return splitIntoTerms(name)
    .filter((term) => !IGNORED_WORDS.includes(term))
    .join('');
}

/** Returns the first of `candidates` in each script. A name in both scripts, or a bare "Mosque", is not usable. */
export function selectNames(candidates: (string | undefined)[]): MosqueNames {
  const names = candidates.filter((name): name is string => name !== undefined && createNameKey(name) !== '');
  return {
    name_en: names.find((name) => !hasArabicLetter(name)),
    name_ar: names.find((name) => hasArabicLetter(name) && !hasLatinLetter(name)),
  };
}

export function convertToId(englishName: string): string {
  const words = splitIntoTerms(englishName.slice(0, MAX_GENERATED_ID_LENGTH)).join(' ').match(/[a-z0-9]+/g);
  return (words ?? ['mosque']).join('-').replace(/^al-/, '');
}
