import { toBinding } from '../../dev/fakes/nodeSqlDriver';
// Mocks the native half of each library, so that its own JavaScript runs. Import this file first.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import { NativeModules } from 'react-native';

export const deviceDirectory = fs.mkdtempSync(
  path.join(tmpdir(), 'epigraph-device-'),
);

afterAll(() => fs.rmSync(deviceDirectory, { recursive: true }));

export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** Writes a file outside the app's store, as a picker or a capture does. */
export function writeDeviceFile(fileName: string, content: string): string {
  const filePath = path.join(deviceDirectory, fileName);
  fs.writeFileSync(filePath, content);
  return filePath;
}

function getFileAttributes(filePath: string) {
  const stats = fs.statSync(filePath);
  return {
    name: path.basename(filePath),
    size: stats.size,
    mtime: Math.floor(stats.mtimeMs / 1000),
    type: stats.isFile() ? 'file' : 'directory',
  };
}

const eventMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

const fileSystemModule = {
  ...eventMethods,
  RNFSCachesDirectoryPath: `${deviceDirectory}/Caches`,
  RNFSDocumentDirectoryPath: `${deviceDirectory}/Documents`,
  RNFSLibraryDirectoryPath: `${deviceDirectory}/Library`,
  RNFSFileTypeRegular: 'file',
  RNFSFileTypeDirectory: 'directory',
  exists: async filePath => fs.existsSync(filePath),
  mkdir: async directory => fs.mkdirSync(directory, { recursive: true }),
  stat: async filePath => getFileAttributes(filePath),
  readDir: async directory =>
    fs
      .readdirSync(directory)
      .map(name => getFileAttributes(path.join(directory, name))),
  readFile: async filePath => fs.readFileSync(filePath, 'base64'),
  writeFile: async (filePath, base64) =>
    fs.writeFileSync(filePath, base64, 'base64'),
  appendFile: async (filePath, base64) =>
    fs.appendFileSync(filePath, base64, 'base64'),
  unlink: async filePath => fs.unlinkSync(filePath),
  async moveFile(source, destination) {
    // Like iOS, this fails when the destination exists.
    fs.copyFileSync(source, destination, fs.constants.COPYFILE_EXCL);
    fs.unlinkSync(source);
  },
};

function openSqliteDatabase({ name, location }) {
  fs.mkdirSync(location, { recursive: true });
  const database = new Database(path.join(location, name));
  database.pragma('foreign_keys = OFF');
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      const bindings = parameters.map(toBinding);
      if (statement.reader) {
        return { rows: statement.all(bindings) };
      }
      statement.run(bindings);
      return { rows: [] };
    },
    close: () => database.close(),
  };
}

export const nativeModules = {
  ImagePicker: { launchImageLibrary: jest.fn() },
  NativeShareQueue: {
    getFileDirectory: async () => `${deviceDirectory}/AppGroup/incoming`,
    listEntries: jest.fn(async () => []),
    removeEntry: jest.fn(async () => {}),
    onChange: jest.fn(() => ({ remove: jest.fn() })),
  },
  NativeWidgetStore: { writeSnapshot: jest.fn(async () => {}) },
  OPSQLite: {
    install() {
      global.__OPSQLiteProxy = { open: openSqliteDatabase };
      return true;
    },
  },
  Orientation: {
    ...eventMethods,
    lockToLandscape: jest.fn(),
    lockToPortrait: jest.fn(),
    unlockAllOrientations: jest.fn(),
  },
  ReactNativeBlobUtil: {
    ...eventMethods,
    getConstants: () => ({}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    cancelRequest: jest.fn(),
  },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNCCameraRoll: { ...eventMethods, saveToCameraRoll: jest.fn() },
  RNCCameraRollPermission: eventMethods,
  RNCClipboard: {
    ...eventMethods,
    getString: jest.fn(async () => ''),
    setString: jest.fn(),
  },
  RNCNetInfo: {
    ...eventMethods,
    configure: jest.fn(),
    getCurrentState: jest.fn(),
  },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    writeDocuments: jest.fn(),
  },
  RNFSManager: fileSystemModule,
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => false),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(async () => true),
  },
  RNPermissions: { request: jest.fn() },
  RNShare: { getConstants: () => ({}), open: jest.fn() },
  RNSound: {
    ...eventMethods,
    getDirectories: () => ({}),
    setCategory: jest.fn(),
    prepare: jest.fn(),
    play: jest.fn(),
    getCurrentTime: jest.fn(),
    release: jest.fn(),
  },
  RNViewShot: { captureRef: jest.fn() },
};

Object.assign(NativeModules, nativeModules);
