import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../context/toast';
import { saveImport } from '../services/import/saveImport';
import type {
  ImportChoices,
  ImportPreview,
  ImportResult,
} from '../types/importPreview';
import { TaskCancelledError } from '../utils/taskScheduler';

export interface ImportSave {
  /** The saved fraction, from 0 to 1. Null while no save is running. */
  fraction: number | null;
  startSave: (choices: ImportChoices) => void;
  /** Requests a rollback. A save that has already committed still calls `onSaved`. */
  cancelSave: () => void;
}

export function useImportSave(
  preview: ImportPreview,
  onSaved: (result: ImportResult) => void,
): ImportSave {
  const context = useServices();
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startSave(choices: ImportChoices): Promise<void> {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    setFraction(0);
    // The system suspends the app when the screen locks.
    context.keepAwake.setEnabled(true);
    try {
      const result = await saveImport(context, preview, choices, {
        signal: controllerRef.current.signal,
        onProgress: setFraction,
      });
      context.haptics.playEffect('success');
      onSaved(result);
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        showToast('Import canceled. Nothing was added.');
      } else {
        showErrorToast(error);
      }
    } finally {
      context.keepAwake.setEnabled(false);
      controllerRef.current = null;
      setFraction(null);
    }
  }

  return {
    fraction,
    startSave,
    cancelSave: () => controllerRef.current?.abort(),
  };
}
