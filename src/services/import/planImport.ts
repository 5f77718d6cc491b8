import type {
  ImportCandidate,
  ImportChoices,
  ImportPlan,
  ImportPreview,
} from '../../types/importPreview';
import type { QuoteInput } from '../../types/quote';

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  duplicatePolicy: 'skip',
  includesPreviouslyImported: false,
  excludedBookKeys: new Set(),
};

export function getDuplicateKey({
  textKey,
  authorKey,
}: Pick<ImportCandidate, 'textKey' | 'authorKey'>): string {
  return textKey + authorKey;
}

/** Applies `choices` to `candidates`. */
export function planImport(
  candidates: ImportCandidate[],
  choices: ImportChoices,
): ImportPlan {
  const plan: ImportPlan = {
    records: [],
    newCount: 0,
    duplicateCount: 0,
    repeatedCount: 0,
    identicalCount: 0,
    previouslyImportedCount: 0,
  };
  const keepsDuplicates = choices.duplicatePolicy === 'keepBoth';
  const plannedKeys = new Set<string>();
  for (const candidate of candidates) {
    if (choices.excludedBookKeys.has(candidate.bookKey)) {
      continue;
    }
    const { record, match } = candidate;
    const duplicateKey = getDuplicateKey(candidate);
    // Equal quotes in a library file have different ids: the user kept both on purpose.
    const repeatsEarlierRecord =
      record.libraryFields === null && plannedKeys.has(duplicateKey);
    let isSaved = true;
    if (match === 'id') {
      plan.identicalCount += 1;
      isSaved = false;
    } else if (match === 'text') {
      plan.duplicateCount += 1;
      isSaved = keepsDuplicates;
    } else if (repeatsEarlierRecord) {
      plan.repeatedCount += 1;
      isSaved = keepsDuplicates;
    } else if (match === 'fingerprint') {
      plan.previouslyImportedCount += 1;
      isSaved = choices.includesPreviouslyImported;
    } else {
      plan.newCount += 1;
    }
    if (isSaved) {
      plan.records.push(record);
      plannedKeys.add(duplicateKey);
    }
  }
  return plan;
}

/** Returns the quote of a file that holds one quote and nothing else, otherwise null. */
export function findSingleQuote({
  candidates,
  skipped,
  extras,
}: ImportPreview): QuoteInput | null {
  const hasOnlyOneRecord =
    candidates.length === 1 && skipped.length === 0 && extras === null;
  return hasOnlyOneRecord ? candidates[0]?.record.input ?? null : null;
}
