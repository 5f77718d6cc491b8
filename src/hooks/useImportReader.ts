import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../context/toast';
import { previewImport } from '../services/import/previewImport';
import {
  readIncomingFile,
  readPickedDocument,
} from '../services/import/readImportFile';
import type {
  ColumnMappingRequest,
  ImportParseOptions,
  ListConfirmationRequest,
} from '../types/import';
import type { ImportFile, ImportPreview } from '../types/importPreview';

export type ParseAnswer = Pick<
  ImportParseOptions,
  'columnMapping' | 'readsAsList'
>;

type RequestState = (ColumnMappingRequest | ListConfirmationRequest) & {
  file: ImportFile;
};

export type ReaderState =
  | { status: 'idle' }
  | { status: 'reading'; fraction: number }
  | { status: 'failed'; error: unknown }
  | RequestState
  | (ImportPreview & {
      fileName: string;
      /** The state that changes the columns. Present with `columnSelection`. */
      columnRequest?: RequestState;
    });

export interface ImportReader {
  state: ReaderState;
  /** Reads the incoming file, or asks the user to pick one. */
  openFile: () => void;
  /** Parses the file of `request` again with the user's answer. */
  answerRequest: (request: RequestState, answer: ParseAnswer) => void;
  /** Shows `state`, and stops any read that is running. */
  resetState: (state?: ReaderState) => void;
}

const READING_STATE: ReaderState = { status: 'reading', fraction: 0 };
const IDLE_STATE: ReaderState = { status: 'idle' };

/** Takes a file from the picker, or from the entry `incomingShareId`, as far as its preview. */
export function useImportReader(incomingShareId?: string): ImportReader {
  const context = useServices();
  const [state, setState] = useState(
    incomingShareId === undefined ? IDLE_STATE : READING_STATE,
  );
  const controllerRef = useRef<AbortController>(null);
  const isPickerOpen = useRef(false);

  function resetState(nextState = IDLE_STATE): void {
    controllerRef.current?.abort();
    setState(nextState);
  }

  async function loadPreview(
    readFile: () => Promise<ImportFile>,
    answer: ParseAnswer = {},
  ): Promise<void> {
    resetState(READING_STATE);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function updateState(nextState: ReaderState): void {
      if (!signal.aborted) {
        setState(nextState);
      }
    }

    try {
      const file = await readFile();
      const outcome = await previewImport(context, file.bytes, {
        ...answer,
        signal,
        onProgress: fraction => updateState({ status: 'reading', fraction }),
      });
      updateState(
        outcome.status === 'preview'
          ? createPreviewState(outcome, file)
          : { ...outcome, file },
      );
    } catch (error) {
      updateState({ status: 'failed', error });
    }
  }

  async function pickFile(): Promise<void> {
    // The system picker rejects a second request, which a double tap would send.
    if (isPickerOpen.current) {
      return;
    }
    isPickerOpen.current = true;
    const pickedDocument = await context.documentPicker
      .pickDocument()
      .finally(() => {
        isPickerOpen.current = false;
      });
    if (pickedDocument) {
      await loadPreview(() => readPickedDocument(context, pickedDocument));
    }
  }

  function openFile(): void {
    if (incomingShareId === undefined) {
      pickFile().catch(showErrorToast);
    } else {
      loadPreview(() => readIncomingFile(context, incomingShareId));
    }
  }

  function answerRequest(request: RequestState, answer: ParseAnswer): void {
    loadPreview(async () => request.file, answer);
  }

  const openIncomingFile = useEffectEvent(openFile);
  useEffect(() => {
    if (incomingShareId !== undefined) {
      openIncomingFile();
    }
    return () => controllerRef.current?.abort();
  }, [incomingShareId]);

  return {
    state,
    openFile,
    answerRequest,
    resetState,
  };
}

/** Keeps the bytes, which can be 100 MB, only if the file can be parsed again with other columns. */
function createPreviewState(
  preview: ImportPreview,
  file: ImportFile,
): ReaderState {
  const request = preview.columnSelection?.request;
  return {
    ...preview,
    fileName: file.fileName,
    columnRequest: request && { ...request, file },
  };
}
