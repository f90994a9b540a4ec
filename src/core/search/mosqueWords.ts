/** The folded words for "mosque", which users type interchangeably. */
export const MOSQUE_WORDS = ['masjid', 'masjed', 'mosque', 'jami', 'jamia', 'jame', 'مسجد', 'جامع'];

// A shorter prefix, such as "mas" or "jam", starts many proper names.
const MIN_PREFIX_LENGTH = 4;

/** Reports whether the folded `term` is a word for "mosque", or enough of one to be recognised. */
export function isMosqueTerm(term: string): boolean {
  return term.length >= MIN_PREFIX_LENGTH && MOSQUE_WORDS.some((word) => word.startsWith(term));
}
