import type { ReactElement } from 'react';
import { MAX_PINNED_COUNT } from '../../constants/limits';
import type { ImportResult } from '../../types/importPreview';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QuoteCardsIllustration } from '../quote/QuoteCardsIllustration';
import { ImportLayout } from './ImportLayout';

interface ResultStepProps {
  result: ImportResult;
  onOpenLibrary: () => void;
}

export function ResultStep({
  result: { quoteIds, unpinnedCount, hasRestoredPreferences },
  onOpenLibrary,
}: ResultStepProps): ReactElement {
  const sentences = [
    quoteIds.length > 0
      ? 'Ready to read, search and share.'
      : 'It had no new quotes.',
    hasRestoredPreferences && 'Your preferences are back too.',
    unpinnedCount > 0 && describeLostPins(unpinnedCount),
  ];
  return (
    <ImportLayout
      actions={<Button label="Open library" onPress={onOpenLibrary} />}
    >
      <EmptyState
        illustration={<QuoteCardsIllustration />}
        title={
          quoteIds.length > 0
            ? `${formatCount(quoteIds.length, 'quote')} added`
            : 'Backup restored'
        }
        message={sentences.filter(Boolean).join(' ')}
      />
    </ImportLayout>
  );
}

export function describeLostPins(unpinnedCount: number): string {
  const subject = formatCount(unpinnedCount, 'quote');
  return `${subject} arrived unpinned, because you can pin only ${MAX_PINNED_COUNT}.`;
}
