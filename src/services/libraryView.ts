import { z } from 'zod';
import { definePreference } from './settings';

export const LIBRARY_SORTS = ['newest', 'oldest', 'author'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export const SORT_SETTING = definePreference(
  'librarySort',
  z.enum(LIBRARY_SORTS),
  'newest',
);

const VIEW_MODES = ['list', 'cards'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

export const VIEW_MODE_SETTING = definePreference(
  'libraryViewMode',
  z.enum(VIEW_MODES),
  'list',
);
