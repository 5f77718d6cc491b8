import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../context/toast';
import {
  exportLibrary,
  type ExportRequest,
} from '../services/export/exportLibrary';
import { getErrorMessage } from '../utils/errors';
import { useCancellableMutation } from './useCancellableMutation';

type ExportChoice = Pick<ExportRequest, 'format' | 'destination'>;

export interface ExportState {
  /** From 0 to 1, or null when no export is running. */
  progress: number | null;
  errorMessage: string | null;
  start: (choice: ExportChoice) => void;
  cancel: () => void;
}

export function useExport(): ExportState {
  const context = useServices();
  const [progress, setProgress] = useState(0);
  const { status, error, start, cancel } = useCancellableMutation(
    async (choice: ExportChoice, signal) => {
      setProgress(0);
      const outcome = await exportLibrary(context, {
        ...choice,
        signal,
        onProgress: setProgress,
      });
      if (outcome === 'completed') {
        showToast('Library exported');
      }
    },
  );
  return {
    progress: status === 'pending' ? progress : null,
    errorMessage: error && getErrorMessage(error),
    start,
    cancel,
  };
}
