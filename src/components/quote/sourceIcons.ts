import type { SourceType } from '../../types/quote';
import type { IconName } from '../common/Icon';

export const SOURCE_TYPE_ICONS: Record<SourceType, IconName> = {
  book: 'book-outline',
  magazine: 'newspaper-variant-outline',
  website: 'web',
  sacred_text: 'script-text-outline',
  other: 'text-box-outline',
};
