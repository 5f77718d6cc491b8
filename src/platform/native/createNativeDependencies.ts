import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { AppDependencies } from '../dependencies';
import { appLifecycle } from './appLifecycle';
import { audioClipPlayer } from './audioClipPlayer';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { documentPicker } from './documentPicker';
import { downloader } from './downloader';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { incomingShareQueue } from './incomingShareQueue';
import { keepAwake } from './keepAwake';
import { createLinkService } from './linkService';
import { networkMonitor } from './networkMonitor';
import { orientationController } from './orientationController';
import { photoLibraryWriter } from './photoLibraryWriter';
import { photoPicker } from './photoPicker';
import { secureStore } from './secureStore';
import { shareService } from './shareService';
import { sqlDriver } from './sqlDriver';
import { systemAppearance } from './systemAppearance';
import { viewCapture } from './viewCapture';
import { widgetStore } from './widgetStore';

export function createNativeDependencies(): AppDependencies {
  return {
    appLifecycle,
    clipboard,
    clock,
    documentPicker,
    fileStore,
    incomingShareQueue,
    keepAwake,
    linkService: createLinkService(),
    orientationController,
    photoLibraryWriter,
    photoPicker,
    randomSource: { getFraction: Math.random },
    secureStore,
    SheetTextInput: BottomSheetTextInput,
    sqlDriver,
    systemAppearance,
    viewCapture,
    widgetStore,

    // These adapters start a native module when they load. Metro loads a module at its first
    // reference, so the wrappers keep that work out of the launch.
    audioClipPlayer: { loadClip: path => audioClipPlayer.loadClip(path) },
    downloader: {
      downloadFile: (url, path, signal) =>
        downloader.downloadFile(url, path, signal),
    },
    haptics: { playEffect: effect => haptics.playEffect(effect) },
    networkMonitor: { isOffline: () => networkMonitor.isOffline() },
    shareService: {
      shareText: text => shareService.shareText(text),
      shareFile: (file, message) => shareService.shareFile(file, message),
    },
  };
}
