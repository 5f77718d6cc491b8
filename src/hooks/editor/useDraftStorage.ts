import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useServices } from '../../context/ServicesContext';
import { removeDraft, storeDraft } from '../../services/editor/drafts';
import type { EditorSession } from '../../services/editor/editorSession';
import type { QuoteForm } from './useQuoteForm';

const DEBOUNCE_MS = 400;
const MAX_DELAY_MS = 2000;

/** Keeps a stored draft equal to `form` while `hasUnsavedChanges`, and removes it otherwise. */
export function useDraftStorage(
  form: QuoteForm,
  { draftId, quoteId }: EditorSession,
  hasUnsavedChanges: boolean,
): void {
  const context = useServices();
  const scheduleWrite = useDebouncedCallback(
    () => {
      const draft = { id: draftId, quoteId, values: form.getValues() };
      storeDraft(context, draft).catch(ignoreStorageError);
    },
    DEBOUNCE_MS,
    { maxWait: MAX_DELAY_MS },
  );

  useEffect(() => {
    if (!hasUnsavedChanges) {
      // The database runs statements in order, so this follows any write that has already started.
      removeDraft(context, draftId).catch(ignoreStorageError);
      return undefined;
    }
    scheduleWrite();
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: () => scheduleWrite(),
    });
    const unsubscribeFromLifecycle = context.appLifecycle.subscribe(
      isForeground => {
        if (!isForeground) {
          scheduleWrite.flush();
        }
      },
    );
    return () => {
      unsubscribeFromForm();
      unsubscribeFromLifecycle();
      scheduleWrite.cancel();
    };
  }, [context, draftId, form, hasUnsavedChanges, scheduleWrite]);
}

/** The form still holds the values, the next change writes again, and Save reports a lasting failure. */
function ignoreStorageError(): void {}
