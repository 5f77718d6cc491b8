import type { ReactElement } from 'react';
import { useExport } from '../../hooks/useExport';
import type { ExportFormat } from '../../types/import';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FieldError } from '../common/FieldError';
import { ProgressBar } from '../common/ProgressBar';
import { ScreenFooter } from '../common/ScreenFooter';

export function ExportFooter({
  format,
}: {
  format: ExportFormat;
}): ReactElement {
  const { progress, errorMessage, start, cancel } = useExport();
  if (progress !== null) {
    return (
      <ScreenFooter>
        <AppText variant="label" color="textMuted">
          Preparing your file…
        </AppText>
        <ProgressBar label="Exporting" fraction={progress} />
        <Button label="Cancel export" variant="secondary" onPress={cancel} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <FieldError message={errorMessage} />
      <ButtonRow>
        <Button
          label="Share"
          icon="share-variant-outline"
          variant="secondary"
          onPress={() => start({ format, destination: 'share' })}
        />
        <Button
          label="Save file"
          icon="tray-arrow-down"
          onPress={() => start({ format, destination: 'file' })}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
