import {
  selectFacetByNameKey,
  selectFacetPage,
  selectFacetsByKey,
  type FacetOrder,
} from '../database/facetReader';
import {
  createAuthorKey,
  createNameKey,
  createSourceKey,
} from '../database/keys';
import type { Facet, FacetKind, PageRange, QuoteQuery } from '../types/library';
import { parseSearchTerms } from '../utils/searchQuery';
import type { ServiceContext } from './context';
import { ALL_QUOTES_QUERY, EMPTY_FILTER } from './readQuotes';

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

/** Identifies a facet by what the user sees. `author` applies to a source only. */
export type FacetName = Pick<Facet, 'kind' | 'author'> & { name: string };

/** Returns the facet whose name equals the given one under case folding. */
export function findFacet(
  context: ServiceContext,
  facetName: FacetName,
): Promise<Facet | null> {
  return selectFacetByNameKey(
    context.database,
    facetName.kind,
    createFacetNameKey(facetName),
  );
}

/** Returns the query for the quotes of a facet. Those of a source are in page order. */
export function createFacetQuoteQuery({ kind, key }: Facet): QuoteQuery {
  switch (kind) {
    case 'author':
      return {
        ...ALL_QUOTES_QUERY,
        filter: { ...EMPTY_FILTER, authorKeys: [key] },
      };
    case 'category':
      return {
        ...ALL_QUOTES_QUERY,
        filter: { ...EMPTY_FILTER, categoryKeys: [key] },
      };
    case 'source':
      return {
        ...ALL_QUOTES_QUERY,
        filter: { ...EMPTY_FILTER, sourceKey: key },
        sort: 'page',
      };
  }
}

function createFacetNameKey({ kind, name, author }: FacetName): string {
  switch (kind) {
    case 'author':
      return createAuthorKey(name);
    case 'category':
      return createNameKey(name);
    case 'source':
      return createSourceKey(name, author);
  }
}
