import { useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import { findNewDuplicate } from '../../services/editor/duplicates';
import {
  toQuoteInput,
  type FormValues,
} from '../../services/editor/formValues';
import { PinLimitError } from '../../services/pinQuote';
import { getQuote } from '../../services/readQuotes';
import { saveQuote } from '../../services/saveQuote';
import type { Quote } from '../../types/quote';
import type { QuoteForm } from './useQuoteForm';

/** What follows a successful save. */
export type SaveMode = 'openDetail' | 'addAnother';

interface QuoteSaveOptions {
  form: QuoteForm;
  /** The quote to replace. Without it, or once that quote is deleted, a quote is added. */
  quoteId: string | undefined;
  onSaved: (quoteId: string, mode: SaveMode) => Promise<void>;
  onPinLimit: () => void;
}

export interface QuoteSave {
  /** The existing quote that has put the save on hold. */
  duplicate: Quote | null;
  submitForm: (mode: SaveMode) => void;
  acceptDuplicate: () => void;
  dismissDuplicate: () => void;
}

/** Validates and saves `form`. A failure leaves every field as it is. */
export function useQuoteSave({
  form,
  quoteId,
  onSaved,
  onPinLimit,
}: QuoteSaveOptions): QuoteSave {
  const context = useServices();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isLocked = useRef(false);
  const [pendingSave, setPendingSave] = useState<{
    duplicate: Quote;
    mode: SaveMode;
  } | null>(null);

  /** Returns whether the quote was saved. */
  async function saveValues(
    values: FormValues,
    mode: SaveMode,
    isDuplicateAccepted: boolean,
  ): Promise<boolean> {
    const input = toQuoteInput(values);
    const editedQuote = quoteId ? await getQuote(context, quoteId) : null;
    const duplicate = isDuplicateAccepted
      ? null
      : await findNewDuplicate(context, input, editedQuote);
    if (duplicate) {
      setPendingSave({ duplicate, mode });
      return false;
    }
    const savedId = await saveQuote(context, input, editedQuote?.id);
    context.haptics.playEffect('success');
    await onSaved(savedId, mode);
    return true;
  }

  async function submitForm(
    mode: SaveMode,
    isDuplicateAccepted = false,
  ): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    let isSaved = false;
    try {
      await form.handleSubmit(async values => {
        isSaved = await saveValues(values, mode, isDuplicateAccepted);
      })();
    } catch (error) {
      if (error instanceof PinLimitError) {
        form.setError('isPinned', { message: error.message });
        onPinLimit();
      } else {
        showErrorToast(error);
      }
    }
    // Save stays on screen during the closing animation.
    isLocked.current = isSaved && mode === 'openDetail';
  }

  return {
    duplicate: pendingSave?.duplicate ?? null,
    submitForm,
    acceptDuplicate() {
      if (pendingSave) {
        setPendingSave(null);
        submitForm(pendingSave.mode, true);
      }
    },
    dismissDuplicate: () => setPendingSave(null),
  };
}
