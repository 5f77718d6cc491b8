import html2canvas from 'html2canvas-pro';
import type {
  AudioClipPlayer,
  PhotoLibraryWriter,
  PhotoPicker,
  ViewCapture,
} from '../../src/platform/media';
import type { FileStore } from '../../src/platform/storage';
import { waitForFonts } from './fonts';
import { downloadFile, pickFile } from './transfer';

export function createBrowserPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto() {
      const file = await pickFile('image/*');
      return file && URL.createObjectURL(file);
    },
  };
}

export interface BrowserPhotoLibraryWriter extends PhotoLibraryWriter {
  isPermissionDenied: boolean;
}

export function createBrowserPhotoLibraryWriter(
  fileStore: FileStore,
): BrowserPhotoLibraryWriter {
  const writer: BrowserPhotoLibraryWriter = {
    isPermissionDenied: false,
    async saveImage(path) {
      if (writer.isPermissionDenied) {
        return 'denied';
      }
      await downloadFile(fileStore, { path, mimeType: 'image/png' });
      return 'saved';
    },
  };
  return writer;
}

export function createBrowserViewCapture(fileStore: FileStore): ViewCapture {
  return {
    async capturePng(view, size, path) {
      // In react-native-web, the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      const bounds = element.getBoundingClientRect();
      const rendering = await html2canvas(element, {
        scale: Math.max(size.width / bounds.width, size.height / bounds.height),
        logging: false,
        useCORS: true,
        onclone: waitForFonts,
        // html2canvas would otherwise copy every screen of the stack.
        ignoreElements: candidate =>
          document.body.contains(candidate) &&
          !candidate.contains(element) &&
          !element.contains(candidate),
      });
      // html2canvas rounds the element's bounds up, so its output can have a blank edge to crop.
      const canvas = new OffscreenCanvas(size.width, size.height);
      canvas.getContext('2d')?.drawImage(rendering, 0, 0);
      const png = await canvas.convertToBlob({ type: 'image/png' });
      await fileStore.writeBytes(path, new Uint8Array(await png.arrayBuffer()));
    },
  };
}

export function createBrowserAudioClipPlayer(
  fileStore: FileStore,
): AudioClipPlayer {
  return {
    async loadClip(path) {
      const bytes = await fileStore.readBytes(path);
      const url = URL.createObjectURL(new Blob([bytes.slice()]));
      const audio = new Audio(url);
      await new Promise((resolve, reject) => {
        audio.oncanplaythrough = resolve;
        audio.onerror = () =>
          reject(new Error(`No playable audio at path "${path}"`));
      });
      return {
        durationSeconds: audio.duration,
        play(onEnd) {
          audio.onended = onEnd;
          audio.play().catch((error: DOMException) => {
            // An AbortError means that `pause` was called before playback started.
            if (error.name !== 'AbortError') {
              onEnd();
            }
          });
        },
        pause: () => audio.pause(),
        seekTo(positionSeconds) {
          audio.currentTime = positionSeconds;
        },
        getPositionSeconds: async () => audio.currentTime,
        release() {
          audio.pause();
          URL.revokeObjectURL(url);
        },
      };
    },
  };
}
