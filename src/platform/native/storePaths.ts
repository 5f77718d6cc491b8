import { Platform } from 'react-native';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from 'react-native-fs';
import type { StoreDirectory, StorePath } from '../storage';
import NativeShareQueue from './specs/NativeShareQueue';

/** StorageDirectories.swift excludes the iOS directory from backup. The manifest does so on Android. */
export function getAppDirectory(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Epigraph`
    : DocumentDirectoryPath;
}

export async function resolveDirectory(
  directory: StoreDirectory,
): Promise<string> {
  switch (directory) {
    case 'audio':
      return `${getAppDirectory()}/audio`;
    case 'incoming':
      return NativeShareQueue.getFileDirectory();
    case 'photos':
    case 'temporary':
      return `${CachesDirectoryPath}/${directory}`;
  }
}

export async function resolvePath(path: StorePath): Promise<string> {
  const separatorIndex = path.indexOf('/');
  const directory = path.slice(0, separatorIndex) as StoreDirectory;
  return (await resolveDirectory(directory)) + path.slice(separatorIndex);
}

export async function resolveUri(path: StorePath): Promise<string> {
  return `file://${encodeURI(await resolvePath(path))}`;
}
