import type { ReactElement } from 'react';
import { isServiceError } from '../../api/serviceError';
import type { BackgroundPhotos } from '../../hooks/useBackgroundPhotos';
import { Sheet } from '../common/Sheet';
import { MissingKeySheet } from '../remote/MissingKeySheet';
import { ServiceErrorView } from '../remote/ServiceErrorView';

/** Explains why an online photo could not be loaded. */
export function PhotoServiceSheets({
  photos: { error, cancelRequest, loadServicePhoto },
}: {
  photos: BackgroundPhotos;
}): ReactElement {
  const isKeyMissing = isServiceError(error, 'missingKey');
  return (
    <>
      <MissingKeySheet
        service="photo"
        isOpen={isKeyMissing}
        onClose={cancelRequest}
      />
      <Sheet
        title="Online photo"
        isOpen={error !== null && !isKeyMissing}
        onClose={cancelRequest}
      >
        <ServiceErrorView
          service="photo"
          error={error}
          onRetry={loadServicePhoto}
          onOpenSettings={cancelRequest}
        />
      </Sheet>
    </>
  );
}
