import { LIBRARY_MIGRATION } from './001_library';
import { COUNTERS_MIGRATION } from './002_counters';
import { WIDGET_MIGRATION } from './003_widget';
import { REMOTE_MIGRATION } from './004_remote';
import { PHOTOS_MIGRATION } from './005_photos';
import { IMPORTS_MIGRATION } from './006_imports';

/** The statements at index `i` take `user_version` from `i` to `i + 1`. Never edit a released entry. */
export const MIGRATIONS: string[][] = [
  LIBRARY_MIGRATION,
  COUNTERS_MIGRATION,
  WIDGET_MIGRATION,
  REMOTE_MIGRATION,
  PHOTOS_MIGRATION,
  IMPORTS_MIGRATION,
];
