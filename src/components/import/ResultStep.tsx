import type { ReactElement } from 'react';
import { MAX_PINNED_COUNT } from '../../constants/limits';
import type { ImportResult } from '../../types/importPreview';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QuoteCardsIllustration } from '../quote/QuoteCardsIllustration';
import { IconNote } from '../common/IconNote';
import { ImportLayout } from './ImportLayout';

interface ResultStepProps {
  result: ImportResult;
  onOpenLibrary: () => void;
}

export function ResultStep({
  result: { quoteIds, unpinnedCount, hasRestoredPreferences },
  onOpenLibrary,
}: ResultStepProps): ReactElement {
  const hasAddedQuotes = quoteIds.length > 0;
  return (
    <ImportLayout
      actions={<Button label="Open library" onPress={onOpenLibrary} />}
    >
      <EmptyState
        illustration={<QuoteCardsIllustration />}
        title={
          hasAddedQuotes
            ? `${formatCount(quoteIds.length, 'quote')} added`
            : 'Backup restored'
        }
        message={
          hasAddedQuotes
            ? 'Ready to read, search and share.'
            : 'It had no new quotes.'
        }
      >
        {hasRestoredPreferences && (
          <IconNote icon="cog-outline">
            Your preferences were restored too.
          </IconNote>
        )}
        {unpinnedCount > 0 && (
          <IconNote icon="pin-off-outline">
            {describeLostPins(unpinnedCount)}
          </IconNote>
        )}
      </EmptyState>
    </ImportLayout>
  );
}

export function describeLostPins(unpinnedCount: number): string {
  const subject = formatCount(unpinnedCount, 'quote');
  return `${subject} arrived unpinned, because you can pin only ${MAX_PINNED_COUNT}.`;
}
