import type { FacetKind } from '../../types/library';
import type { IconName } from '../common/Icon';

interface FacetKindTexts {
  plural: string;
  searchPlaceholder: string;
  emptyMessage: string;
  icon: IconName;
}

export const FACET_KIND_TEXTS: Record<FacetKind, FacetKindTexts> = {
  author: {
    plural: 'Authors',
    searchPlaceholder: 'Find an author',
    emptyMessage: 'Add a quote, and its author appears here.',
    icon: 'account-outline',
  },
  category: {
    plural: 'Categories',
    searchPlaceholder: 'Find a category',
    emptyMessage: 'Give a quote a category, and it appears here.',
    icon: 'tag-outline',
  },
  source: {
    plural: 'Sources',
    searchPlaceholder: 'Find a title or its author',
    emptyMessage:
      'Give a quote the title of its book or website, and it appears here.',
    icon: 'book-outline',
  },
};
