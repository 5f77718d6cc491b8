import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast, showToast } from '../../context/toast';
import {
  pasteText,
  revertSplit,
  type PasteSplit,
} from '../../services/editor/paste';
import { updateFormValues, type QuoteForm } from './useQuoteForm';

interface Paste {
  pasteClipboard: () => void;
  /** Null without a split, or once the user has edited the text that it produced. */
  undoSplit: (() => void) | null;
}

export function usePaste(
  form: QuoteForm,
  initialSplit: PasteSplit | null,
): Paste {
  const { clipboard } = useServices();
  const [split, setSplit] = useState(initialSplit);
  const text = useWatch({ control: form.control, name: 'text' });

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') {
      showToast('Nothing to paste. Copy some text first.');
      return;
    }
    const result = pasteText(form.getValues(), clipboardText);
    updateFormValues(form, result.values);
    setSplit(result.split);
  }

  return {
    pasteClipboard: () => pasteClipboard().catch(showErrorToast),
    undoSplit:
      split?.splitValues.text === text
        ? () => {
            updateFormValues(form, revertSplit(form.getValues(), split));
            setSplit(null);
          }
        : null,
  };
}
