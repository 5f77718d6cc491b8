import type { Clipping } from './clippings';
import type { NumberRange } from './metadataLine';
import type { KindleBook } from './titleLine';

const LOCATIONS_PER_BUCKET = 16;
/** These two bound the work for one clipping, so that parsing is linear for any file. */
const MAX_BUCKET_COUNT = 16;
const MAX_CANDIDATE_COUNT = 64;

export interface Highlight {
  clipping: Clipping;
  /** The text with ordinary spaces for no-break spaces. */
  comparableText: string;
  /** The later highlight that extended or shortened this one. */
  replacement: Highlight | null;
  notes: string[];
  replacedFingerprints: string[];
}

export interface HighlightIndex {
  addHighlight(highlight: Highlight): void;
  /** Returns the highlights of the same book whose position overlaps that of `clipping`. */
  findOverlapping(clipping: Clipping): Highlight[];
}

/** Returns the locations of a clipping, or its pages if it has no location. */
export function getRange({ metadata }: Clipping): NumberRange | null {
  const range = metadata.location ?? metadata.page;
  return typeof range === 'string' ? null : range;
}

export function createHighlightIndex(): HighlightIndex {
  const bucketsByBook = new Map<KindleBook, Map<string, Highlight[]>>();

  function addHighlight(highlight: Highlight): void {
    const { book } = highlight.clipping;
    const buckets = bucketsByBook.get(book) ?? new Map<string, Highlight[]>();
    bucketsByBook.set(book, buckets);
    getBucketKeys(highlight.clipping).forEach(key => {
      const bucket = buckets.get(key);
      if (bucket) {
        bucket.push(highlight);
      } else {
        buckets.set(key, [highlight]);
      }
    });
  }

  function findOverlapping(clipping: Clipping): Highlight[] {
    const buckets = bucketsByBook.get(clipping.book);
    const range = getRange(clipping);
    const keys = getBucketKeys(clipping);
    const candidateCount = Math.ceil(MAX_CANDIDATE_COUNT / keys.length);
    return keys
      .flatMap(key => buckets?.get(key)?.slice(-candidateCount) ?? [])
      .filter(candidate => rangesOverlap(range, getRange(candidate.clipping)));
  }

  return { addHighlight, findOverlapping };
}

function getBucketKeys(clipping: Clipping): string[] {
  const { location, page } = clipping.metadata;
  const range = getRange(clipping);
  if (!range) {
    return [`page ${page}`];
  }
  const unit = location ? 'location' : 'page';
  const bucketSize = location ? LOCATIONS_PER_BUCKET : 1;
  const firstBucket = Math.floor(range.start / bucketSize);
  const bucketCount = Math.min(
    Math.floor(range.end / bucketSize) - firstBucket + 1,
    MAX_BUCKET_COUNT,
  );
  const keys: string[] = [];
  for (let offset = 0; offset < bucketCount; offset += 1) {
    keys.push(`${unit} ${firstBucket + offset}`);
  }
  return keys;
}

/** Clippings without a range share a bucket only if they are on the same page. */
function rangesOverlap(
  left: NumberRange | null,
  right: NumberRange | null,
): boolean {
  return (
    !left || !right || (left.start <= right.end && right.start <= left.end)
  );
}
