import initSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '../../src/platform/storage';

const POOL_DIRECTORY = 'database';
const UNLOCK_TIMEOUT_MS = 10_000;
const UNLOCK_POLL_INTERVAL_MS = 50;

/** TypeScript's `dom` library omits this method, which exists only in workers. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

// SQLite warns at start that its other OPFS backend, which is not used here, needs special headers.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

let pool: SAHPoolUtil | undefined;
let database: Database | undefined;

async function assertUnlocked(
  directory: FileSystemDirectoryHandle,
): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemFileHandle) {
      (await (entry as WorkerFileHandle).createSyncAccessHandle()).close();
    } else {
      await assertUnlocked(entry as FileSystemDirectoryHandle);
    }
  }
}

/**
 * After a reload, the previous page's worker holds the files for a moment. SQLite deletes its
 * directory when it fails to lock them, so it must not try before they are free.
 */
async function waitUntilUnlocked(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, {
    create: true,
  });
  const deadline = Date.now() + UNLOCK_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await assertUnlocked(directory);
    } catch {
      await new Promise(resolve =>
        setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS),
      );
    }
  }
  throw new Error('The database is locked by the preview in another tab');
}

async function getPool(): Promise<SAHPoolUtil> {
  if (!pool) {
    const [sqlite] = await Promise.all([initSqlite(), waitUntilUnlocked()]);
    pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
  }
  return pool;
}

const sqlWorker = {
  async open(): Promise<void> {
    const { OpfsSAHPoolDb } = await getPool();
    database ??= new OpfsSAHPoolDb('/epigraph.db');
  },
  execute(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    if (!database) {
      throw new Error('The database is not open');
    }
    return database.exec({
      sql,
      bind: parameters,
      rowMode: 'object',
      returnValue: 'resultRows',
    }) as SqlRow[];
  },
  close(): void {
    database?.close();
    database = undefined;
  },
  async erase(): Promise<void> {
    sqlWorker.close();
    await (await getPool()).wipeFiles();
  },
};

export type SqlWorker = typeof sqlWorker;

expose(sqlWorker);
