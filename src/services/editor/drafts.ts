import { z } from 'zod';
import {
  deleteDraft,
  selectDraft,
  selectDrafts,
  upsertDraft,
} from '../../database/draftRepository';
import type { ServiceContext } from '../context';
import { FORM_VALUES_SCHEMA } from './formValues';

const DRAFT_SCHEMA = z.object({
  /** The id of the incoming share that the Editor holds, or else the Editor's route key. */
  id: z.string(),
  /** The quote being edited. Absent for a new quote. */
  quoteId: z.string().optional(),
  values: FORM_VALUES_SCHEMA,
  storedAt: z.number(),
});

/** The unsaved fields of one Editor. */
export type Draft = z.infer<typeof DRAFT_SCHEMA>;

export function storeDraft(
  context: ServiceContext,
  fields: Omit<Draft, 'storedAt'>,
): Promise<void> {
  const draft: Draft = { ...fields, storedAt: context.clock.getTimestamp() };
  return upsertDraft(context.database, draft);
}

export async function getDraft(
  context: ServiceContext,
  draftId: string,
): Promise<Draft | null> {
  return parseDraft(await selectDraft(context.database, draftId));
}

export function removeDraft(
  context: ServiceContext,
  draftId: string,
): Promise<void> {
  return deleteDraft(context.database, draftId);
}

/**
 * Lists the drafts to reopen at launch, oldest first. The draft of a share that is still queued is
 * omitted: the queue opens that Editor, which then restores the draft.
 */
export async function listRecoverableDrafts(
  context: ServiceContext,
): Promise<Draft[]> {
  const drafts = (await selectDrafts(context.database))
    .map(parseDraft)
    .filter(draft => draft !== null);
  if (drafts.length === 0) {
    return [];
  }
  const shares = await context.incomingShareQueue.listShares();
  return drafts
    .filter(draft => !shares.some(share => share.id === draft.id))
    .sort((first, second) => first.storedAt - second.storedAt);
}

function parseDraft(storedValue: unknown): Draft | null {
  return DRAFT_SCHEMA.safeParse(storedValue).data ?? null;
}
