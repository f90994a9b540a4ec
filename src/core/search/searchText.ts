import { foldText } from './foldText';

const WORD_SEPARATORS = /[\s\-,.:;!?()[\]"«»،؛؟/]+/;
/** The article, alone or after the one-letter words for "and", "in" and "to". */
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=..)/;
/** Names such as "Abu Bakr" and "عبد الله" are also written as one word. */
const COMPOUND_NAME_START = /(abu|abd|ابو|عبد) /g;

/**
 * Returns every word by which `texts` can be found, folded, with a space on both sides of each.
 * "(al-Jinn)" gives "(aljinn)", "al" and "jinn"; "الجن" gives itself and "جن".
 */
export function buildSearchText(texts: (string | undefined)[]): string {
  const folded = foldText(texts.join(' ')).replace(COMPOUND_NAME_START, '$1-');
  const tokens = folded.replace(/-/g, '').split(/\s+/);
  const words = folded.split(WORD_SEPARATORS);
  const stems = words.map(removeArabicArticle);
  return ` ${[...new Set([...tokens, ...words, ...stems])].join(' ')} `;
}

export function removeArabicArticle(foldedWord: string): string {
  return foldedWord.replace(ARABIC_ARTICLE, '');
}
