import { foldText } from './foldText';

const WORD_SEPARATORS = /[\s\-,.:;!?()[\]"«»،؛؟/]+/;
/** The article, alone or after the one-letter words for "and", "in" and "to". */
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=..)/;

/**
 * Returns every word by which `texts` can be found, folded, with a space on both sides of each.
 * "(al-Jinn)" gives "(aljinn)", "al" and "jinn"; "الجن" gives itself and "جن".
 */
export function buildSearchText(texts: (string | undefined)[]): string {
  // Names such as "عبد الله" are written both with and without the space.
  const folded = foldText(texts.join(' ')).replace(/عبد ال/g, 'عبد-ال');
  const tokens = folded.replace(/-/g, '').split(/\s+/);
  const words = folded.split(WORD_SEPARATORS);
  const stems = words.map(removeArabicArticle);
  return ` ${[...new Set([...tokens, ...words, ...stems])].join(' ')} `;
}

export function removeArabicArticle(foldedWord: string): string {
  return foldedWord.replace(ARABIC_ARTICLE, '');
}
