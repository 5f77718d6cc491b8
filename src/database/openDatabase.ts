import { Kysely, sql } from 'kysely';
import type { SqlDriver } from '../platform/storage';
import { UserFacingError } from '../utils/errors';
import { createDialect } from './dialect';
import { MIGRATIONS } from './migrations/migrations';
import type { Database, Schema } from './schema';

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA cache_size = -16000',
  // Android gives SQLite no directory for temporary files.
  'PRAGMA temp_store = MEMORY',
  // Shrinks the write-ahead log after a large import.
  'PRAGMA journal_size_limit = 4000000',
];

export class NewerDatabaseError extends UserFacingError {
  constructor() {
    super(
      'Your library was saved by a newer version of Epigraph. Update the app to open it.',
    );
  }
}

/** Opens and migrates the database. A file that is unreadable, or of a newer version, is not written to. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const connection = await driver.open();
  const database = new Kysely<Schema>({ dialect: createDialect(connection) });
  try {
    const version = await readVersion(database);
    if (version > MIGRATIONS.length) {
      throw new NewerDatabaseError();
    }
    await executeStatements(database, CONNECTION_PRAGMAS);
    await migrateDatabase(database, version);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

async function readVersion(database: Database): Promise<number> {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

async function migrateDatabase(
  database: Database,
  currentVersion: number,
): Promise<void> {
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= currentVersion) {
      await database
        .transaction()
        .execute(transaction =>
          executeStatements(transaction, [
            ...statements,
            `PRAGMA user_version = ${index + 1}`,
          ]),
        );
    }
  }
}

async function executeStatements(
  database: Database,
  statements: string[],
): Promise<void> {
  for (const statement of statements) {
    await sql.raw(statement).execute(database);
  }
}
