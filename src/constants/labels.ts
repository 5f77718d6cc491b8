import type { SourceType } from '../types/quote';

export const UNKNOWN_AUTHOR_LABEL = 'Unknown';
export const NO_CATEGORY_LABEL = 'No category';

export const SOURCE_TYPE_LABELS: Record<SourceType, string> = {
  book: 'Book',
  magazine: 'Magazine',
  website: 'Website',
  sacred_text: 'Sacred text',
  other: 'Other',
};
