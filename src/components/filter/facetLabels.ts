import {
  NO_CATEGORY_LABEL,
  UNKNOWN_AUTHOR_LABEL,
} from '../../constants/labels';
import type { FilterKind } from '../../services/libraryFilter';
import type { Facet } from '../../types/library';

export const FILTER_KIND_LABELS: Record<
  FilterKind,
  { singular: string; plural: string }
> = {
  author: { singular: 'Author', plural: 'Authors' },
  category: { singular: 'Category', plural: 'Categories' },
};

export function getFacetLabel({ kind, name }: Facet): string {
  return name ?? (kind === 'author' ? UNKNOWN_AUTHOR_LABEL : NO_CATEGORY_LABEL);
}
