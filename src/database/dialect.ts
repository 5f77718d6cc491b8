import { Mutex } from 'async-mutex';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../platform/storage';

/** Runs Kysely over one `SqlConnection`. Results carry rows only; use `RETURNING` to count changes. */
export function createDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

function createDriver(connection: SqlConnection): Driver {
  // Without the mutex, a query from outside a transaction would join the open transaction.
  const mutex = new Mutex();
  const kyselyConnection: DatabaseConnection = {
    async executeQuery<Row>({
      sql,
      parameters,
    }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await connection.execute(sql, parameters as SqlValue[]);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamQuery.');
    },
  };
  return {
    init: () => Promise.resolve(),
    async acquireConnection() {
      await mutex.acquire();
      return kyselyConnection;
    },
    async releaseConnection() {
      mutex.release();
    },
    async beginTransaction() {
      await connection.execute('BEGIN IMMEDIATE', []);
    },
    async commitTransaction() {
      await connection.execute('COMMIT', []);
    },
    async rollbackTransaction() {
      // On a full disk SQLite has already rolled back. The error from ROLLBACK would hide that cause.
      await connection.execute('ROLLBACK', []).catch(() => undefined);
    },
    destroy: () => mutex.runExclusive(() => connection.close()),
  };
}
