import type { ReactElement } from 'react';
import { useImportSave } from '../../hooks/useImportSave';
import type {
  ImportChoices,
  ImportPreview,
  ImportResult,
} from '../../types/importPreview';
import { Button } from '../common/Button';
import { DecisionButtons } from './DecisionButtons';
import { SavingDialog } from './SavingDialog';

interface SaveActionsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  quoteCount: number;
  onSaved: (result: ImportResult) => void;
  onDiscard: () => void;
}

/** Owns the progress of the save, so that its updates do not render the preview's list. */
export function SaveActions({
  preview,
  choices,
  quoteCount,
  onSaved,
  onDiscard,
}: SaveActionsProps): ReactElement {
  const { fraction, startSave, cancelSave } = useImportSave(preview, onSaved);
  if (quoteCount === 0 && !preview.hasRestorableExtras) {
    return <Button label="Done" onPress={onDiscard} />;
  }
  return (
    <>
      <DecisionButtons
        acceptLabel="Save to library"
        onAccept={() => startSave(choices)}
        onDiscard={onDiscard}
      />
      {fraction !== null && (
        <SavingDialog
          quoteCount={quoteCount}
          fraction={fraction}
          onCancel={cancelSave}
        />
      )}
    </>
  );
}
