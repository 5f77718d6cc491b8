import type { View } from 'react-native';
import type { StorePath } from './storage';

export interface PixelSize {
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Returns the URI of a temporary copy of a device photo, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
}

export interface PhotoLibraryWriter {
  /** Requests the permission to add photos where the system requires one, then saves the image. */
  saveImage(path: StorePath): Promise<'saved' | 'denied'>;
}

export interface ViewCapture {
  /** Writes `view` to `path` as a PNG of exactly `size`. */
  capturePng(view: View, size: PixelSize, path: StorePath): Promise<void>;
}

export interface Downloader {
  /**
   * Downloads `url` without credentials. Rejects, leaving no file, on a status other than 2xx, on a
   * network failure, and when `signal` aborts.
   */
  downloadFile(
    url: string,
    path: StorePath,
    signal: AbortSignal,
  ): Promise<void>;
}

export interface LoadedAudioClip {
  readonly durationSeconds: number;
  /** Starts or resumes playback. Calls `onEnd` when playback reaches the end or fails. */
  play(onEnd: () => void): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
  getPositionSeconds(): Promise<number>;
  release(): void;
}

export interface AudioClipPlayer {
  /** Rejects when the file is missing or is not playable audio. */
  loadClip(path: StorePath): Promise<LoadedAudioClip>;
}
