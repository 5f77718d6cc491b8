import { wrap } from 'comlink';
import type { SqlDriver } from '../../src/platform/storage';
import type { SqlWorker } from './sqlWorker';

export interface BrowserSqlDriver extends SqlDriver {
  erase(): Promise<void>;
}

/** SQLite WASM in a worker, stored in the origin private file system. */
export function createBrowserSqlDriver(): BrowserSqlDriver {
  const worker = wrap<SqlWorker>(
    new Worker(new URL('./sqlWorker.ts', import.meta.url), { type: 'module' }),
  );
  return {
    async open() {
      await worker.open();
      return {
        execute: (sql, parameters) => worker.execute(sql, parameters),
        close: () => worker.close(),
      };
    },
    erase: () => worker.erase(),
  };
}
