import {
  selectExistingQuoteIds,
  selectQuoteKeysByText,
  selectStoredFingerprints,
} from '../../database/importRepository';
import type { Database } from '../../database/schema';
import type { ImportRecord } from '../../types/import';
import type { ImportCandidate, LibraryMatch } from '../../types/importPreview';
import type { TaskScheduler, ProgressRange } from '../../utils/taskScheduler';
import { visitBatches } from './batches';
import { getDuplicateKey } from './planImport';

/** The values of one batch that the library already has. */
interface StoredValues {
  quoteIds: Set<string>;
  duplicateKeys: Set<string>;
  fingerprints: Set<string>;
}

/** Returns `candidates` with the `match` of each against the current library. */
export async function matchCandidates(
  database: Database,
  candidates: ImportCandidate[],
  scheduler: TaskScheduler,
  range: ProgressRange,
): Promise<ImportCandidate[]> {
  const fileQuoteIds = new Set(listQuoteIds(candidates));
  const matchedCandidates: ImportCandidate[] = [];
  await visitBatches(scheduler, candidates, range, async batch => {
    const storedValues = await readStoredValues(database, batch, fileQuoteIds);
    for (const candidate of batch) {
      const match = findMatch(candidate, storedValues);
      matchedCandidates.push(
        match === candidate.match ? candidate : { ...candidate, match },
      );
    }
  });
  return matchedCandidates;
}

async function readStoredValues(
  database: Database,
  batch: ImportCandidate[],
  fileQuoteIds: Set<string>,
): Promise<StoredValues> {
  const quoteIds = await selectExistingQuoteIds(database, listQuoteIds(batch));
  const quoteKeys = await selectQuoteKeysByText(
    database,
    batch.map(candidate => candidate.textKey),
  );
  const fingerprints = await selectStoredFingerprints(
    database,
    batch.flatMap(candidate => listFingerprints(candidate.record)),
  );
  return {
    quoteIds: new Set(quoteIds),
    // A quote that is itself in the library file makes no other record of that file a duplicate.
    duplicateKeys: new Set(
      quoteKeys.filter(keys => !fileQuoteIds.has(keys.id)).map(getDuplicateKey),
    ),
    fingerprints: new Set(fingerprints),
  };
}

function findMatch(
  candidate: ImportCandidate,
  { quoteIds, duplicateKeys, fingerprints }: StoredValues,
): LibraryMatch {
  const { record } = candidate;
  if (record.libraryFields && quoteIds.has(record.libraryFields.id)) {
    return 'id';
  }
  if (duplicateKeys.has(getDuplicateKey(candidate))) {
    return 'text';
  }
  return listFingerprints(record).some(value => fingerprints.has(value))
    ? 'fingerprint'
    : null;
}

function listQuoteIds(candidates: ImportCandidate[]): string[] {
  return candidates.flatMap(({ record }) => record.libraryFields?.id ?? []);
}

function listFingerprints(record: ImportRecord): string[] {
  return record.fingerprint === null
    ? []
    : [record.fingerprint, ...record.replacedFingerprints];
}
