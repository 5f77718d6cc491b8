import type {
  FileStore,
  StoredFile,
  StorePath,
} from '../../src/platform/storage';

const ROOT_DIRECTORY = 'files';

export interface BrowserFileStore extends FileStore {
  erase(): Promise<void>;
}

async function getRootDirectory(): Promise<FileSystemDirectoryHandle> {
  const origin = await navigator.storage.getDirectory();
  return origin.getDirectoryHandle(ROOT_DIRECTORY, { create: true });
}

/** Returns the directory that holds `path`, creating it if it is missing, and the file's name. */
async function resolvePath(
  path: StorePath,
): Promise<[FileSystemDirectoryHandle, string]> {
  let directory = await getRootDirectory();
  for (const name of path.split('/').slice(0, -1)) {
    directory = await directory.getDirectoryHandle(name, { create: true });
  }
  return [directory, path.slice(path.lastIndexOf('/') + 1)];
}

async function readFile(path: StorePath): Promise<File> {
  const [directory, name] = await resolvePath(path);
  return (await directory.getFileHandle(name)).getFile();
}

async function writeFile(
  path: StorePath,
  data: string | Uint8Array<ArrayBuffer>,
  mode: 'replace' | 'append',
): Promise<void> {
  const [directory, name] = await resolvePath(path);
  const handle = await directory.getFileHandle(name, { create: true });
  const keepExistingData = mode === 'append';
  const position = keepExistingData ? (await handle.getFile()).size : 0;
  const writable = await handle.createWritable({ keepExistingData });
  await writable.write({ type: 'write', position, data });
  await writable.close();
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

async function getFileInfo(path: StorePath): Promise<StoredFile | null> {
  const file = await readFile(path).catch(ignoreNotFound);
  return file && { path, byteCount: file.size, modifiedAt: file.lastModified };
}

/** Stores files in the origin private file system. */
export function createBrowserFileStore(): BrowserFileStore {
  // An unchanged file keeps its URI, as on the phone, so that an Image does not load it again.
  const objectUrls = new Map<string, string>();
  return {
    getFileInfo,
    async listFiles(directoryName) {
      const [directory] = await resolvePath(`${directoryName}/`);
      const files: (StoredFile | null)[] = [];
      for await (const entry of directory.values()) {
        if (entry.kind === 'file') {
          files.push(await getFileInfo(`${directoryName}/${entry.name}`));
        }
      }
      return files.filter(file => file !== null);
    },
    readBytes: async path =>
      new Uint8Array(await (await readFile(path)).arrayBuffer()),
    writeBytes: (path, bytes) => writeFile(path, bytes.slice(), 'replace'),
    writeText: (path, text) => writeFile(path, text, 'replace'),
    appendText: (path, text) => writeFile(path, text, 'append'),
    async removeFile(path) {
      const [directory, name] = await resolvePath(path);
      await directory.removeEntry(name).catch(ignoreNotFound);
    },
    async getFileUri(path) {
      const file = await readFile(path).catch(ignoreNotFound);
      const key = `${path}@${file?.lastModified}`;
      const url =
        objectUrls.get(key) ?? URL.createObjectURL(file ?? new Blob());
      objectUrls.set(key, url);
      return url;
    },
    async erase() {
      const root = await getRootDirectory();
      for await (const name of root.keys()) {
        await root.removeEntry(name, { recursive: true });
      }
    },
  };
}
