import type {
  AudioClipPlayer,
  LoadedAudioClip,
  PhotoLibraryWriter,
  PhotoPicker,
  PixelSize,
  ViewCapture,
} from '../../src/platform/media';
import type { FileStore, StorePath } from '../../src/platform/storage';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export interface FakePhotoPicker extends PhotoPicker {
  /** Null means that the user cancels. */
  nextPhotoUri: string | null;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    nextPhotoUri: null,
    pickPhoto: async () => picker.nextPhotoUri,
  };
  return picker;
}

export interface FakePhotoLibraryWriter extends PhotoLibraryWriter {
  isPermissionDenied: boolean;
  readonly savedPaths: StorePath[];
}

export function createFakePhotoLibraryWriter(
  fileStore: FileStore,
): FakePhotoLibraryWriter {
  const writer: FakePhotoLibraryWriter = {
    isPermissionDenied: false,
    savedPaths: [],
    async saveImage(path) {
      if (writer.isPermissionDenied) {
        return 'denied';
      }
      if (!(await fileStore.getFileInfo(path))) {
        throw new Error(`No image at path "${path}"`);
      }
      writer.savedPaths.push(path);
      return 'saved';
    },
  };
  return writer;
}

export interface FakeViewCapture extends ViewCapture {
  isFailing: boolean;
  readonly captures: { size: PixelSize; path: StorePath }[];
}

/** Writes only the PNG signature. The Playwright tests check real pixels. */
export function createFakeViewCapture(fileStore: FileStore): FakeViewCapture {
  const capture: FakeViewCapture = {
    isFailing: false,
    captures: [],
    async capturePng(_view, size, path) {
      if (capture.isFailing) {
        throw new Error('The view could not be captured');
      }
      await fileStore.writeBytes(path, Uint8Array.from(PNG_SIGNATURE));
      capture.captures.push({ size, path });
    },
  };
  return capture;
}

export interface FakeAudioClip extends LoadedAudioClip {
  readonly path: StorePath;
  state: 'paused' | 'playing' | 'released';
  positionSeconds: number;
  /** Simulates playback reaching the end. */
  finishPlayback(): void;
}

export interface FakeAudioClipPlayer extends AudioClipPlayer {
  /** When true, `loadClip` rejects, as for a file that is not audio. */
  isFailing: boolean;
  /** The duration of clips that load from now on. */
  durationSeconds: number;
  readonly loadedClips: FakeAudioClip[];
}

function createFakeAudioClip(
  path: StorePath,
  durationSeconds: number,
): FakeAudioClip {
  let notifyEnd: (() => void) | undefined;
  const clip: FakeAudioClip = {
    path,
    durationSeconds,
    state: 'paused',
    positionSeconds: 0,
    getPositionSeconds: async () => clip.positionSeconds,
    play(onEnd) {
      clip.state = 'playing';
      notifyEnd = onEnd;
    },
    pause() {
      clip.state = 'paused';
    },
    seekTo(positionSeconds) {
      clip.positionSeconds = positionSeconds;
    },
    release() {
      clip.state = 'released';
    },
    finishPlayback() {
      clip.state = 'paused';
      clip.positionSeconds = durationSeconds;
      notifyEnd?.();
    },
  };
  return clip;
}

export function createFakeAudioClipPlayer(
  fileStore: FileStore,
): FakeAudioClipPlayer {
  const player: FakeAudioClipPlayer = {
    isFailing: false,
    durationSeconds: 8,
    loadedClips: [],
    async loadClip(path) {
      if (player.isFailing || !(await fileStore.getFileInfo(path))) {
        throw new Error(`No playable audio at path "${path}"`);
      }
      const clip = createFakeAudioClip(path, player.durationSeconds);
      player.loadedClips.push(clip);
      return clip;
    },
  };
  return player;
}
