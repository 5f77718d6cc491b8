import type {
  FileStore,
  SecureStore,
  StoredFile,
  StorePath,
  WidgetStore,
} from '../../src/platform/storage';
import type { Clock } from '../../src/platform/system';

export interface FakeFileStore extends FileStore {
  /** When true, every write rejects, as on a full disk. */
  isFull: boolean;
  listPaths(): StorePath[];
  readText(path: StorePath): Promise<string>;
}

interface MemoryFile {
  chunks: Uint8Array[];
  modifiedAt: number;
}

export function createFakeFileStore(clock: Clock): FakeFileStore {
  const files = new Map<StorePath, MemoryFile>();

  function describeFile(path: StorePath, file: MemoryFile): StoredFile {
    const byteCount = file.chunks.reduce((sum, chunk) => sum + chunk.length, 0);
    return { path, byteCount, modifiedAt: file.modifiedAt };
  }

  function readFile(path: StorePath): Buffer {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at path "${path}"`);
    }
    return Buffer.concat(file.chunks);
  }

  async function writeFile(
    path: StorePath,
    chunks: Uint8Array[],
  ): Promise<void> {
    if (store.isFull) {
      throw new Error(`ENOSPC: no space left to write path "${path}"`);
    }
    files.set(path, { chunks, modifiedAt: clock.getTimestamp() });
  }

  const store: FakeFileStore = {
    isFull: false,
    listPaths: () => [...files.keys()],
    readText: async path => readFile(path).toString('utf8'),
    async getFileInfo(path) {
      const file = files.get(path);
      return file ? describeFile(path, file) : null;
    },
    listFiles: async directory =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, file]) => describeFile(path, file)),
    readBytes: async path => new Uint8Array(readFile(path)),
    writeBytes: (path, bytes) => writeFile(path, [bytes]),
    writeText: (path, text) => writeFile(path, [Buffer.from(text)]),
    appendText: (path, text) =>
      writeFile(path, [...(files.get(path)?.chunks ?? []), Buffer.from(text)]),
    async removeFile(path) {
      files.delete(path);
    },
    getFileUri: async path => `file:///epigraph/${path}`,
  };
  return store;
}

export interface FakeSecureStore extends SecureStore {
  readonly secrets: Map<string, string>;
  /** When true, every method rejects. */
  isFailing: boolean;
}

export function createFakeSecureStore(): FakeSecureStore {
  function getSecrets(): Map<string, string> {
    if (store.isFailing) {
      throw new Error('The keystore is unavailable');
    }
    return store.secrets;
  }

  const store: FakeSecureStore = {
    secrets: new Map(),
    isFailing: false,
    getSecret: async name => getSecrets().get(name) ?? null,
    async setSecret(name, value) {
      getSecrets().set(name, value);
    },
    async removeSecret(name) {
      getSecrets().delete(name);
    },
  };
  return store;
}

export interface FakeWidgetStore extends WidgetStore {
  /** The snapshot that was written last. */
  snapshotJson: string | null;
  writeCount: number;
  /** When true, `writeSnapshot` rejects. */
  isFailing: boolean;
}

export function createFakeWidgetStore(): FakeWidgetStore {
  const store: FakeWidgetStore = {
    snapshotJson: null,
    writeCount: 0,
    isFailing: false,
    async writeSnapshot(snapshotJson) {
      if (store.isFailing) {
        throw new Error('The widget store is unavailable');
      }
      store.snapshotJson = snapshotJson;
      store.writeCount += 1;
    },
  };
  return store;
}
