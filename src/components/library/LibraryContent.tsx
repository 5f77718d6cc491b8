import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLibraryFilter } from '../../hooks/useLibraryFilter';
import { useQuoteSelection } from '../../hooks/useQuoteSelection';
import { useSetting } from '../../hooks/useSetting';
import {
  createQuoteFilter,
  EMPTY_LIBRARY_FILTER,
  isFilterActive,
} from '../../services/libraryFilter';
import {
  SORT_SETTING,
  VIEW_MODE_SETTING,
  type ViewMode,
} from '../../services/libraryView';
import type { QuoteQuery } from '../../types/library';
import { QuoteCardsView } from '../cards/QuoteCardsView';
import { TabHeader } from '../common/TabHeader';
import { ExportReminder } from '../export/ExportReminder';
import { FilterBar } from '../filter/FilterBar';
import { QuoteListView } from '../quote/QuoteListView';
import {
  LibrarySearchBar,
  type SearchBarHandle,
} from '../search/LibrarySearchBar';
import { AddQuoteButton } from './AddQuoteButton';
import { LibraryMenu } from './LibraryMenu';
import { NoResults } from './NoResults';
import { PinnedSection } from './PinnedSection';
import { ResultsHeader } from './ResultsHeader';
import { SortButton, SortSheet } from './SortControls';
import { ViewControls } from './ViewControls';

/** The Library once it has quotes. */
export function LibraryContent(): ReactElement {
  const sort = useSetting(SORT_SETTING).value;
  const viewModeSetting = useSetting(VIEW_MODE_SETTING);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useLibraryFilter();
  const selection = useQuoteSelection();
  const searchMode = useDisclosure();
  const menu = useDisclosure();
  const sortSheet = useDisclosure();
  const searchBarRef = useRef<SearchBarHandle>(null);

  const query = { searchText, filter: createQuoteFilter(filter), sort };
  const viewMode = selection.isActive ? 'list' : viewModeSetting.value;

  // Another query could hide selected quotes.
  const queryHash = hashKey([query]);
  const endSelection = selection.end;
  useEffect(() => endSelection(), [queryHash, endSelection]);

  function changeViewMode(nextViewMode: ViewMode): void {
    selection.end();
    viewModeSetting.setValue(nextViewMode);
  }

  const viewControls = (
    <ViewControls
      viewMode={viewMode}
      onChangeViewMode={changeViewMode}
      onOpenMenu={menu.open}
    />
  );

  /** A search replaces the title bar, whose controls then move beside the count. */
  function renderResultsHeader(
    totalCount: number,
    loadedQuery: QuoteQuery,
  ): ReactElement {
    return (
      <ResultsHeader
        query={loadedQuery}
        totalCount={totalCount}
        accessory={
          searchMode.isOpen ? (
            viewControls
          ) : (
            <SortButton onPress={sortSheet.open} />
          )
        }
      />
    );
  }

  function renderListHeader(
    totalCount: number,
    loadedQuery: QuoteQuery,
  ): ReactElement {
    const isWholeLibrary =
      loadedQuery.searchText === '' && !isFilterActive(loadedQuery.filter);
    return (
      <>
        {isWholeLibrary && <ExportReminder />}
        {isWholeLibrary && <PinnedSection isDisabled={selection.isActive} />}
        {renderResultsHeader(totalCount, loadedQuery)}
      </>
    );
  }

  function renderEmptyState(loadedQuery: QuoteQuery): ReactElement {
    return (
      <NoResults
        query={loadedQuery}
        onClearSearch={() => searchBarRef.current?.clear()}
        onClearFilter={() => setFilter(EMPTY_LIBRARY_FILTER)}
      />
    );
  }

  return (
    <>
      {!searchMode.isOpen && (
        <TabHeader title="Library" trailing={viewControls} />
      )}
      <LibrarySearchBar
        ref={searchBarRef}
        searchMode={searchMode}
        onSearch={setSearchText}
      />
      <FilterBar filter={filter} searchText={searchText} onChange={setFilter} />
      {viewMode === 'list' ? (
        <QuoteListView
          query={query}
          emptyState={renderEmptyState}
          floatingButton={<AddQuoteButton />}
          selection={selection}
          renderHeader={renderListHeader}
        />
      ) : (
        <QuoteCardsView
          query={query}
          emptyState={renderEmptyState}
          floatingButton={<AddQuoteButton />}
          renderHeader={searchMode.isOpen ? renderResultsHeader : undefined}
        />
      )}
      <LibraryMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        onSelect={selection.start}
        onSort={sortSheet.open}
      />
      <SortSheet isOpen={sortSheet.isOpen} onClose={sortSheet.close} />
    </>
  );
}
