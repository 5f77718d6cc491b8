import { ARABIC_ARTICLE, type SearchTerm } from './searchQuery';
import { foldSearchText } from './searchText';

/** UTF-16 indexes into the original text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** One character with the marks, Hangul vowels and finals, and half-width voicing marks that follow it. */
const CLUSTER = /[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;

const foldedClusterCache = new Map<string, string>();

interface FoldedText {
  /** The normalized text, with a space before each token. */
  text: string;
  /** For each index of `text`, the original characters that produced it. */
  origins: TextRange[];
}

/** Returns the parts of `text` that match `terms`, in order and without overlaps. */
export function findHighlights(text: string, terms: SearchTerm[]): TextRange[] {
  const normalizedText = ` ${foldSearchText(text)}`;
  if (!terms.flat().some(phrase => normalizedText.includes(` ${phrase}`))) {
    return [];
  }
  const foldedText = foldWithOrigins(text);
  return mergeRanges(
    terms.flatMap(term =>
      term.flatMap(phrase => findPhrase(foldedText, phrase, term)),
    ),
  );
}

function foldWithOrigins(originalText: string): FoldedText {
  let text = ' ';
  let previousCharacter = ' ';
  let start = 0;
  const origins: TextRange[] = [{ start, end: start }];
  for (const cluster of originalText.match(CLUSTER) ?? []) {
    const origin = { start, end: start + cluster.length };
    for (const character of foldCluster(cluster).split('')) {
      if (character !== ' ' || previousCharacter !== ' ') {
        text += character;
        origins.push(origin);
      }
      previousCharacter = character;
    }
    start = origin.end;
  }
  return { text, origins };
}

function foldCluster(cluster: string): string {
  const foldedCluster =
    foldedClusterCache.get(cluster) ?? foldSearchText(cluster);
  foldedClusterCache.set(cluster, foldedCluster);
  return foldedCluster;
}

function findPhrase(
  { text, origins }: FoldedText,
  phrase: string,
  term: SearchTerm,
): TextRange[] {
  const [typedPhrase] = term;
  // An article that the user did not type stays outside the highlight.
  const skippedLength =
    phrase === ARABIC_ARTICLE + typedPhrase ? ARABIC_ARTICLE.length : 0;
  const ranges: TextRange[] = [];
  let spaceIndex = text.indexOf(` ${phrase}`);
  while (spaceIndex !== -1) {
    const firstOrigin = origins[spaceIndex + 1 + skippedLength];
    const lastOrigin = origins[spaceIndex + phrase.length];
    if (firstOrigin && lastOrigin) {
      ranges.push({ start: firstOrigin.start, end: lastOrigin.end });
    }
    spaceIndex = text.indexOf(` ${phrase}`, spaceIndex + 1);
  }
  return ranges;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}
