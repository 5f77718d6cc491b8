import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QUERY_KEYS } from '../../context/queryClient';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast, showToast } from '../../context/toast';
import type { EditorSession } from '../../services/editor/editorSession';
import { getNextQuoteValues } from '../../services/editor/formValues';
import { getQuote } from '../../services/readQuotes';
import { useDraftStorage } from './useDraftStorage';
import { useEditorExit } from './useEditorExit';
import { useQuoteForm, type QuoteForm } from './useQuoteForm';
import { useQuoteSave, type QuoteSave, type SaveMode } from './useQuoteSave';

interface EditorEvents {
  /** The form has been reset by "Save and add another". */
  onNextQuote: () => void;
  onPinLimit: () => void;
}

interface Editor extends QuoteSave {
  form: QuoteForm;
  isEditing: boolean;
  /** The edited quote is gone, so Save adds a new one. */
  isQuoteDeleted: boolean;
  /** Starts as the session's, and becomes `blank` after "Save and add another". */
  origin: EditorSession['origin'];
}

/** Connects the form to its draft, to saving and to leaving the screen. */
export function useEditor(
  session: EditorSession,
  { onNextQuote, onPinLimit }: EditorEvents,
): Editor {
  const context = useServices();
  const { quoteId, incomingShareId } = session;
  const form = useQuoteForm(session.initialValues);
  const [origin, setOrigin] = useState(session.origin);
  const { data: editedQuote } = useQuery({
    queryKey: QUERY_KEYS.library('quote', quoteId),
    queryFn: quoteId ? () => getQuote(context, quoteId) : skipToken,
  });
  const isQuoteDeleted = editedQuote === null;
  const isEditing = quoteId !== undefined && !isQuoteDeleted;
  const hasUnsavedChanges =
    form.formState.isDirty || (origin !== 'blank' && origin !== 'quote');

  async function removeIncomingShare(): Promise<void> {
    if (incomingShareId !== undefined) {
      await context.incomingShareQueue
        .removeShare(incomingShareId)
        .catch(showErrorToast);
    }
  }

  const { isExiting, exitToDetail } = useEditorExit({
    hasUnsavedChanges,
    isEditing,
    onDiscard: removeIncomingShare,
  });
  useDraftStorage(form, session, hasUnsavedChanges && !isExiting);

  async function handleSaved(savedId: string, mode: SaveMode): Promise<void> {
    await removeIncomingShare();
    if (mode === 'openDetail') {
      exitToDetail(savedId);
      return;
    }
    // Without `keepFieldsRef`, `setFocus` finds no field after a reset.
    form.reset(getNextQuoteValues(form.getValues()), { keepFieldsRef: true });
    setOrigin('blank');
    showToast('Quote saved');
    onNextQuote();
  }

  const save = useQuoteSave({
    form,
    quoteId,
    onSaved: handleSaved,
    onPinLimit,
  });

  return { ...save, form, isEditing, isQuoteDeleted, origin };
}
