import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QuoteCardsIllustration } from '../quote/QuoteCardsIllustration';

export function EmptyLibrary(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration={<QuoteCardsIllustration />}
      title="No quotes yet"
      message={
        'Keep the lines you want to read again. They\u00A0stay on this phone.'
      }
    >
      <Button
        label="Add"
        icon="plus"
        onPress={() => navigation.navigate('Editor')}
      />
      <Button
        label="Import from Kindle or a file"
        variant="text"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
