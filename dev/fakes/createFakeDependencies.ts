import type { AppDependencies } from '../../src/platform/dependencies';
import {
  createFakeClock,
  createSeededRandomSource,
  type FakeClock,
} from './clock';
import { createFakeDownloader, type FakeDownloader } from './downloader';
import {
  createFakeIncomingShareQueue,
  type FakeIncomingShareQueue,
} from './incomingShareQueue';
import {
  createFakeAudioClipPlayer,
  createFakePhotoLibraryWriter,
  createFakePhotoPicker,
  createFakeViewCapture,
  type FakeAudioClipPlayer,
  type FakePhotoLibraryWriter,
  type FakePhotoPicker,
  type FakeViewCapture,
} from './media';
import { createNodeSqlDriver, type NodeSqlDriver } from './nodeSqlDriver';
import {
  createFakeOrientationController,
  type FakeOrientationController,
} from './orientation';
import {
  createFakeFileStore,
  createFakeSecureStore,
  createFakeWidgetStore,
  type FakeFileStore,
  type FakeSecureStore,
  type FakeWidgetStore,
} from './storage';
import {
  createFakeAppLifecycle,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLinkService,
  createFakeNetworkMonitor,
  createFakeSystemAppearance,
  type FakeAppLifecycle,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeLinkService,
  type FakeNetworkMonitor,
  type FakeSystemAppearance,
} from './system';
import {
  createFakeClipboard,
  createFakeDocumentPicker,
  createFakeShareService,
  type FakeClipboard,
  type FakeDocumentPicker,
  type FakeShareService,
} from './transfer';

export interface FakeDependencies extends AppDependencies {
  appLifecycle: FakeAppLifecycle;
  audioClipPlayer: FakeAudioClipPlayer;
  clipboard: FakeClipboard;
  clock: FakeClock;
  documentPicker: FakeDocumentPicker;
  downloader: FakeDownloader;
  fileStore: FakeFileStore;
  haptics: FakeHaptics;
  incomingShareQueue: FakeIncomingShareQueue;
  keepAwake: FakeKeepAwake;
  linkService: FakeLinkService;
  networkMonitor: FakeNetworkMonitor;
  orientationController: FakeOrientationController;
  photoLibraryWriter: FakePhotoLibraryWriter;
  photoPicker: FakePhotoPicker;
  secureStore: FakeSecureStore;
  shareService: FakeShareService;
  sqlDriver: NodeSqlDriver;
  systemAppearance: FakeSystemAppearance;
  viewCapture: FakeViewCapture;
  widgetStore: FakeWidgetStore;
}

export interface FakeDependencyOptions {
  /** A database file. The default is a database in memory. */
  databasePath?: string;
  randomSeed?: number;
  /** Required to render a sheet. This module loads in plain Node, so it cannot import a default. */
  SheetTextInput?: AppDependencies['SheetTextInput'];
}

function MissingSheetTextInput(): never {
  throw new Error('Pass the SheetTextInput option to createFakeDependencies');
}

/** A device for Node: real SQLite, and a controllable or recording fake of everything else. */
export function createFakeDependencies({
  databasePath,
  randomSeed = 1,
  SheetTextInput = MissingSheetTextInput,
}: FakeDependencyOptions = {}): FakeDependencies {
  const clock = createFakeClock();
  const fileStore = createFakeFileStore(clock);
  const networkMonitor = createFakeNetworkMonitor();
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioClipPlayer: createFakeAudioClipPlayer(fileStore),
    clipboard: createFakeClipboard(),
    clock,
    documentPicker: createFakeDocumentPicker(fileStore),
    downloader: createFakeDownloader(fileStore, networkMonitor),
    fileStore,
    haptics: createFakeHaptics(),
    incomingShareQueue: createFakeIncomingShareQueue(fileStore),
    keepAwake: createFakeKeepAwake(),
    linkService: createFakeLinkService(),
    networkMonitor,
    orientationController: createFakeOrientationController(),
    photoLibraryWriter: createFakePhotoLibraryWriter(fileStore),
    photoPicker: createFakePhotoPicker(),
    randomSource: createSeededRandomSource(randomSeed),
    secureStore: createFakeSecureStore(),
    shareService: createFakeShareService(fileStore),
    SheetTextInput,
    sqlDriver: createNodeSqlDriver(databasePath),
    systemAppearance: createFakeSystemAppearance(),
    viewCapture: createFakeViewCapture(fileStore),
    widgetStore: createFakeWidgetStore(),
  };
}
