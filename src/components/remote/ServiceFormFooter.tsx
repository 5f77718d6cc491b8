import type { ReactElement } from 'react';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CancellableMutation } from '../../hooks/useCancellableMutation';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { IconNote } from '../common/IconNote';
import { ScreenFooter } from '../common/ScreenFooter';
import { ServiceErrorMessage } from './ServiceErrorMessage';

interface ServiceFormFooterProps {
  test: Pick<CancellableMutation<never, void>, 'status' | 'error'>;
  isSaving: boolean;
  onTest: () => void;
  onSave: () => void;
}

const SUCCESS_MESSAGE = 'Key works. The server answered.';

/** Test and Save, with the result of the test above them. */
export function ServiceFormFooter({
  test,
  isSaving,
  onTest,
  onSave,
}: ServiceFormFooterProps): ReactElement {
  useAnnouncement(test.status === 'success' ? SUCCESS_MESSAGE : null);
  return (
    <ScreenFooter>
      {test.status === 'success' && (
        <IconNote
          role="alert"
          icon="check-circle"
          color="success"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {SUCCESS_MESSAGE}
        </IconNote>
      )}
      {test.error && <ServiceErrorMessage error={test.error} />}
      <ButtonRow>
        <Button
          label={test.error ? 'Retry' : 'Test'}
          variant="secondary"
          isLoading={test.status === 'pending'}
          onPress={onTest}
        />
        <Button label="Save" isLoading={isSaving} onPress={onSave} />
      </ButtonRow>
    </ScreenFooter>
  );
}
