import type { ReactElement } from 'react';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { EmptyLibrary } from '../components/library/EmptyLibrary';
import { LibraryContent } from '../components/library/LibraryContent';
import { LibraryErrorState } from '../components/quote/LibraryErrorState';
import { usePinnedQuotes } from '../hooks/usePinnedQuotes';
import { useLibraryCounts } from '../hooks/useQuotes';
import { useSetting } from '../hooks/useSetting';
import { SORT_SETTING, VIEW_MODE_SETTING } from '../services/libraryView';

export function LibraryScreen(): ReactElement {
  const { data: counts, error } = useLibraryCounts();
  // The first frame of the list must already have the stored sort, view and pins.
  const isSortLoaded = useSetting(SORT_SETTING).isLoaded;
  const isViewModeLoaded = useSetting(VIEW_MODE_SETTING).isLoaded;
  const arePinsLoaded = usePinnedQuotes().isFetched;
  const isLoaded = isSortLoaded && isViewModeLoaded && arePinsLoaded;

  if (isLoaded && counts !== undefined && counts.quoteCount > 0) {
    return (
      <Screen>
        <LibraryContent />
      </Screen>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (error !== null) {
      return <LibraryErrorState error={error} />;
    }
    return counts?.quoteCount === 0 ? <EmptyLibrary /> : <LoadingState />;
  }

  return (
    <Screen>
      <TabHeader title="Library" />
      {renderPlaceholder()}
    </Screen>
  );
}
