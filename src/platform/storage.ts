export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement and returns its rows, `RETURNING` rows included. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database file, creating it if it is missing. Sets no pragma. */
  open(): Promise<SqlConnection>;
}

export interface SecureStore {
  /** Returns null when there is no entry. Rejects when the keystore fails. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}

/**
 * `audio` and `incoming` persist and are excluded from backup. `photos` and `temporary` are in the
 * internal cache, which the system can clear.
 */
export type StoreDirectory = 'audio' | 'incoming' | 'photos' | 'temporary';

/** A path relative to the app's storage. Absolute paths change when iOS updates the app. */
export type StorePath = `${StoreDirectory}/${string}`;

export interface StoredFile {
  path: StorePath;
  byteCount: number;
  modifiedAt: number;
}

/** Every method that writes creates missing parent directories. */
export interface FileStore {
  /** Returns null when the file does not exist. */
  getFileInfo(path: StorePath): Promise<StoredFile | null>;
  /** Lists the files directly in `directory`; none when it does not exist. */
  listFiles(directory: StoreDirectory): Promise<StoredFile[]>;
  readBytes(path: StorePath): Promise<Uint8Array>;
  writeBytes(path: StorePath, bytes: Uint8Array): Promise<void>;
  /** Replaces the file with `text` in UTF-8. */
  writeText(path: StorePath, text: string): Promise<void>;
  appendText(path: StorePath, text: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  removeFile(path: StorePath): Promise<void>;
  /** Returns a URI that `Image` can load. */
  getFileUri(path: StorePath): Promise<string>;
}

export interface WidgetStore {
  /** Stores a serialized `WidgetSnapshot` where the widgets read it, and reloads them. */
  writeSnapshot(snapshotJson: string): Promise<void>;
}
