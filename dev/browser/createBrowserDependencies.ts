import { TextInput } from 'react-native';
import type { AppDependencies } from '../../src/platform/dependencies';
import type { IncomingShare } from '../../src/platform/transfer';
import { createFakeDownloader } from '../fakes/downloader';
import {
  createFakeIncomingShareQueue,
  type FakeIncomingShareQueue,
} from '../fakes/incomingShareQueue';
import type { FakeOrientationController } from '../fakes/orientation';
import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeNetworkMonitor,
  createFakeSystemAppearance,
  type FakeAppLifecycle,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeLinkService,
  type FakeNetworkMonitor,
} from '../fakes/system';
import { type BrowserFileStore, createBrowserFileStore } from './fileStore';
import {
  type BrowserPhotoLibraryWriter,
  createBrowserAudioClipPlayer,
  createBrowserPhotoLibraryWriter,
  createBrowserPhotoPicker,
  createBrowserViewCapture,
} from './media';
import { type BrowserSqlDriver, createBrowserSqlDriver } from './sqlDriver';
import { createStoredValue } from './storedValue';
import {
  type BrowserClock,
  type BrowserWidgetStore,
  createBrowserAppLifecycle,
  createBrowserClock,
  createBrowserLinkService,
  createBrowserOrientationController,
  createBrowserSecureStore,
  createBrowserWidgetStore,
} from './system';
import {
  createBrowserClipboard,
  createBrowserDocumentPicker,
  createBrowserShareService,
} from './transfer';

export interface BrowserDependencies extends AppDependencies {
  appLifecycle: FakeAppLifecycle;
  clock: BrowserClock;
  fileStore: BrowserFileStore;
  haptics: FakeHaptics;
  incomingShareQueue: FakeIncomingShareQueue;
  keepAwake: FakeKeepAwake;
  linkService: FakeLinkService;
  networkMonitor: FakeNetworkMonitor;
  orientationController: FakeOrientationController;
  photoLibraryWriter: BrowserPhotoLibraryWriter;
  sqlDriver: BrowserSqlDriver;
  widgetStore: BrowserWidgetStore;
}

export function createBrowserDependencies(
  isEmulatedDevice: boolean,
): BrowserDependencies {
  const fileStore = createBrowserFileStore();
  const networkMonitor = createFakeNetworkMonitor();
  return {
    appLifecycle: createBrowserAppLifecycle(),
    audioClipPlayer: createBrowserAudioClipPlayer(fileStore),
    clipboard: createBrowserClipboard(),
    clock: createBrowserClock(),
    documentPicker: createBrowserDocumentPicker(fileStore),
    downloader: createFakeDownloader(fileStore, networkMonitor),
    fileStore,
    haptics: createFakeHaptics(),
    incomingShareQueue: createFakeIncomingShareQueue(
      fileStore,
      createStoredValue<IncomingShare[]>('incomingShares', []),
    ),
    keepAwake: createFakeKeepAwake(),
    linkService: createBrowserLinkService(),
    networkMonitor,
    orientationController: createBrowserOrientationController(isEmulatedDevice),
    photoLibraryWriter: createBrowserPhotoLibraryWriter(fileStore),
    photoPicker: createBrowserPhotoPicker(),
    randomSource: { getFraction: Math.random },
    secureStore: createBrowserSecureStore(),
    shareService: createBrowserShareService(fileStore),
    // BottomSheetTextInput throws on blur in react-native-web.
    SheetTextInput: TextInput,
    sqlDriver: createBrowserSqlDriver(),
    systemAppearance: createFakeSystemAppearance(),
    viewCapture: createBrowserViewCapture(fileStore),
    widgetStore: createBrowserWidgetStore(),
  };
}
