import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** A text entry has `text`. A file entry has `fileName` and `isCopied`. */
export interface ShareEntry {
  id: string;
  text?: string;
  fileName?: string;
  byteCount?: number;
  /** True when the file directory holds a copy, named `id`. */
  isCopied?: boolean;
}

export interface Spec extends TurboModule {
  /** Returns the absolute path of the directory that holds the copied files. */
  getFileDirectory(): Promise<string>;
  /** Lists the entries, oldest first. */
  listEntries(): Promise<ShareEntry[]>;
  /** Removes the entry and its file. Does nothing for an unknown `entryId`. */
  removeEntry(entryId: string): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

// Codegen requires the default export.
export default TurboModuleRegistry.getEnforcing<Spec>('NativeShareQueue');
