import { foldText } from './foldText';
import { isMosqueTerm, MOSQUE_WORDS } from './mosqueWords';
import { parseQuery } from './queryTerms';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A character with the ignored characters after it, such as its diacritics, and their folded form. */
interface Cluster {
  text: string;
  folded: string;
  /** The index of `folded` in the folded form of the whole text. */
  offset: number;
}

/** Splits `text` into the runs that match a term of `query` and the runs between them. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const terms = parseQuery(query).flatMap((term) => (isMosqueTerm(term) ? MOSQUE_WORDS : [term]));
  const clusters = splitIntoClusters(text);
  const matchedOffsets = findMatchedOffsets(clusters.map(({ folded }) => folded).join(''), terms);

  const segments: TextSegment[] = [];
  for (const cluster of clusters) {
    const isMatch = matchedOffsets.has(cluster.offset);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster.text;
    else segments.push({ text: cluster.text, isMatch });
  }
  return segments;
}

function splitIntoClusters(text: string): Cluster[] {
  const clusters: Cluster[] = [];
  let offset = 0;
  for (const character of text) {
    const folded = foldText(character).replace('-', '');
    const lastCluster = clusters[clusters.length - 1];
    if (folded === '' && lastCluster) lastCluster.text += character;
    else clusters.push({ text: character, folded, offset });
    offset += folded.length;
  }
  return clusters;
}

function findMatchedOffsets(foldedText: string, terms: string[]): Set<number> {
  const offsets = new Set<number>();
  for (const term of terms) {
    for (let start = foldedText.indexOf(term); start !== -1; start = foldedText.indexOf(term, start + 1)) {
      for (let offset = start; offset < start + term.length; offset++) offsets.add(offset);
    }
  }
  return offsets;
}
