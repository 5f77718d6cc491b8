import { useEffect, useState, type ReactElement } from 'react';
import { ColumnMappingStep } from '../components/import/ColumnMappingStep';
import { FailureStep } from '../components/import/FailureStep';
import { ListConfirmationStep } from '../components/import/ListConfirmationStep';
import { PreviewStep } from '../components/import/PreviewStep';
import { ReadingStep } from '../components/import/ReadingStep';
import { describeLostPins, ResultStep } from '../components/import/ResultStep';
import { StartStep } from '../components/import/StartStep';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../context/toast';
import { useImportReader } from '../hooks/useImportReader';
import { findSingleQuote } from '../services/import/planImport';
import type { ImportPreview, ImportResult } from '../types/importPreview';
import type { RootScreenProps } from '../types/navigation';

export function ImportScreen({
  navigation,
  route,
}: RootScreenProps<'Import'>): ReactElement {
  const incomingShareId = route.params?.incomingShareId;
  const isIncomingFile = incomingShareId !== undefined;
  const { incomingShareQueue } = useServices();
  const { state, openFile, answerRequest, resetState } =
    useImportReader(incomingShareId);
  const [result, setResult] = useState<ImportResult | null>(null);
  const isIdle =
    !isIncomingFile && (state.status === 'idle' || state.status === 'failed');

  useEffect(() => navigation.setParams({ isIdle }), [navigation, isIdle]);

  function removeIncomingShare(): void {
    if (isIncomingFile) {
      incomingShareQueue.removeShare(incomingShareId).catch(showErrorToast);
    }
  }

  function discardFile(): void {
    removeIncomingShare();
    navigation.goBack();
  }

  function showResult(preview: ImportPreview, saved: ImportResult): void {
    removeIncomingShare();
    const [quoteId] = saved.quoteIds;
    if (findSingleQuote(preview) && quoteId !== undefined) {
      navigation.replace('Detail', { quoteId });
      showToast(
        saved.unpinnedCount > 0
          ? describeLostPins(saved.unpinnedCount)
          : 'Saved to your library',
      );
    } else {
      setResult(saved);
    }
  }

  function openLibrary(): void {
    // Popping a recovered draft would ask to discard a quote that the user has not seen yet.
    if (navigation.getState().routes.some(({ name }) => name === 'Editor')) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Library' });
    }
  }

  if (result) {
    return <ResultStep result={result} onOpenLibrary={openLibrary} />;
  }
  switch (state.status) {
    case 'idle':
      return <StartStep onChooseFile={openFile} />;
    case 'reading':
      return (
        <ReadingStep
          fraction={state.fraction}
          cancelLabel={isIncomingFile ? 'Discard' : 'Cancel'}
          onCancel={isIncomingFile ? discardFile : resetState}
        />
      );
    case 'failed':
      return (
        <FailureStep
          error={state.error}
          isIncomingFile={isIncomingFile}
          onOpenFile={openFile}
          onDiscard={discardFile}
          onPostpone={navigation.goBack}
        />
      );
    case 'needsListConfirmation':
      return (
        <ListConfirmationStep
          request={state}
          onConfirm={() => answerRequest(state, { readsAsList: true })}
          onDiscard={discardFile}
        />
      );
    case 'needsColumnMapping':
      return (
        <ColumnMappingStep
          request={state}
          onAnswer={answer => answerRequest(state, answer)}
          onDiscard={discardFile}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          fileName={state.fileName}
          preview={state}
          onSaved={saved => showResult(state, saved)}
          onDiscard={discardFile}
          onChangeColumns={
            state.columnRequest && (() => resetState(state.columnRequest))
          }
        />
      );
  }
}
