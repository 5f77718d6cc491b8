import type { ReactElement } from 'react';
import { isServiceError } from '../../api/serviceError';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errors';
import { IconNote } from '../common/IconNote';

interface ServiceErrorMessageProps {
  error: unknown;
}

export function ServiceErrorMessage({
  error,
}: ServiceErrorMessageProps): ReactElement {
  const isOffline = isServiceError(error, 'offline');
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <IconNote
      role="alert"
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      iconColor={isOffline ? 'textMuted' : 'danger'}
      color="text"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {message}
    </IconNote>
  );
}
