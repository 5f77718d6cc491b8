import type { Facet, QuoteFilter } from '../types/library';
import type { ServiceContext } from './context';
import { getFacets } from './readFacets';

export type FilterKind = 'author' | 'category';

/** The Library's filter. Unlike a `QuoteFilter`, it has the names of its values. */
export interface LibraryFilter {
  /** The chosen authors and categories. */
  facets: Facet[];
  isFavoritesOnly: boolean;
}

export const EMPTY_LIBRARY_FILTER: LibraryFilter = {
  facets: [],
  isFavoritesOnly: false,
};

export function isFilterActive(filter: QuoteFilter): boolean {
  return (
    filter.isFavoritesOnly ||
    filter.authorKeys.length + filter.categoryKeys.length > 0
  );
}

export function listFacetsOfKind(facets: Facet[], kind: FilterKind): Facet[] {
  return facets.filter(facet => facet.kind === kind);
}

/** "Unknown" and "No category" have the same key, so the kind is compared too. */
export function includesFacet(facets: Facet[], { kind, key }: Facet): boolean {
  return facets.some(facet => facet.kind === kind && facet.key === key);
}

export function toggleFacet(facets: Facet[], facet: Facet): Facet[] {
  return includesFacet(facets, facet)
    ? facets.filter(otherFacet => !includesFacet([facet], otherFacet))
    : [...facets, facet];
}

export function createQuoteFilter({
  facets,
  isFavoritesOnly,
}: LibraryFilter): QuoteFilter {
  return {
    authorKeys: listKeys(facets, 'author'),
    categoryKeys: listKeys(facets, 'category'),
    sourceKey: null,
    isFavoritesOnly,
  };
}

/** Returns `facets` with their current names and counts, without those that no longer exist. */
export async function refreshFacets(
  context: ServiceContext,
  facets: Facet[],
): Promise<Facet[]> {
  return [
    ...(await getFacets(context, 'author', listKeys(facets, 'author'))),
    ...(await getFacets(context, 'category', listKeys(facets, 'category'))),
  ];
}

/** Sorted, so that equal filters have equal query keys. */
function listKeys(facets: Facet[], kind: FilterKind): string[] {
  return listFacetsOfKind(facets, kind)
    .map(facet => facet.key)
    .sort();
}
