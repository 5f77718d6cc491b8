import Database from 'better-sqlite3';
import type {
  SqlConnection,
  SqlDriver,
  SqlRow,
  SqlValue,
} from '../../src/platform/storage';

const MAX_CACHED_STATEMENT_COUNT = 500;

export interface NodeSqlDriver extends SqlDriver {
  /** Called before each statement. Throw from it to simulate a failure such as a full disk. */
  onExecute: ((sql: string) => void) | null;
}

/** better-sqlite3 binds every number as REAL; op-sqlite binds those that fit 32 bits as INTEGER. */
export function toBinding(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= -(2 ** 31) &&
    value < 2 ** 31
    ? BigInt(value)
    : value;
}

/**
 * Without `databasePath` the database is in memory and lives as long as the driver, so that a test
 * can close and reopen it to simulate a relaunch.
 */
export function createNodeSqlDriver(databasePath?: string): NodeSqlDriver {
  let memoryDatabase: Database.Database | undefined;

  function openDatabase(): Database.Database {
    if (databasePath !== undefined) {
      return new Database(databasePath);
    }
    memoryDatabase ??= new Database(':memory:');
    return memoryDatabase;
  }

  const driver: NodeSqlDriver = {
    onExecute: null,
    async open(): Promise<SqlConnection> {
      const database = openDatabase();
      // better-sqlite3 enables foreign keys by default; op-sqlite does not.
      database.pragma('foreign_keys = OFF');
      const statements = new Map<string, Database.Statement>();

      function getStatement(sql: string): Database.Statement {
        // SQLite applies some pragmas while it prepares them.
        if (/^\s*pragma/i.test(sql)) {
          return database.prepare(sql);
        }
        if (statements.size >= MAX_CACHED_STATEMENT_COUNT) {
          statements.clear();
        }
        const statement = statements.get(sql) ?? database.prepare(sql);
        statements.set(sql, statement);
        return statement;
      }

      return {
        async execute(sql, parameters) {
          driver.onExecute?.(sql);
          const statement = getStatement(sql);
          const bindings = parameters.map(toBinding);
          if (statement.reader) {
            return statement.all(bindings) as SqlRow[];
          }
          statement.run(bindings);
          return [];
        },
        async close() {
          if (database !== memoryDatabase) {
            database.close();
          }
        },
      };
    },
  };
  return driver;
}
