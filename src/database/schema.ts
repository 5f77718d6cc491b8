import type { Kysely } from 'kysely';
import type { ImportTables } from './tables/imports';
import type { LibraryTables } from './tables/library';
import type { PhotoTables } from './tables/photos';
import type { RemoteTables } from './tables/remote';
import type { WidgetTables } from './tables/widget';

export type Schema = LibraryTables &
  WidgetTables &
  RemoteTables &
  PhotoTables &
  ImportTables;

/** The database, or a transaction on it. Inside a transaction, the outer handle deadlocks. */
export type Database = Kysely<Schema>;
