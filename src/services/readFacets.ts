import {
  selectFacetPage,
  selectFacetsByKey,
  type FacetOrder,
} from '../database/facetReader';
import type { Facet, FacetKind, PageRange } from '../types/library';
import { parseSearchTerms } from '../utils/searchQuery';
import type { ServiceContext } from './context';

export interface FacetQuery {
  kind: FacetKind;
  /** Every word must start a word of the name, or of a source's author. Empty for all values. */
  searchText: string;
  order: FacetOrder;
}

export function listFacets(
  context: ServiceContext,
  { kind, searchText, order }: FacetQuery,
  range: PageRange,
): Promise<Facet[]> {
  return selectFacetPage(
    context.database,
    { kind, terms: parseSearchTerms(searchText), order },
    range,
  );
}

/** Returns the facets of `keys` that still exist. */
export function getFacets(
  context: ServiceContext,
  kind: FacetKind,
  keys: string[],
): Promise<Facet[]> {
  return selectFacetsByKey(context.database, kind, keys);
}
