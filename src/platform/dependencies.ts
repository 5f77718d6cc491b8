import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { CatalogClient } from '../types/catalog';
import type {
  AudioClipPlayer,
  Downloader,
  PhotoLibraryWriter,
  PhotoPicker,
  ViewCapture,
} from './media';
import type { FileStore, SecureStore, SqlDriver, WidgetStore } from './storage';
import type {
  AppLifecycle,
  Clock,
  Haptics,
  KeepAwake,
  LinkService,
  NetworkMonitor,
  OrientationController,
  RandomSource,
  SystemAppearance,
} from './system';
import type {
  Clipboard,
  DocumentPicker,
  IncomingShareQueue,
  ShareService,
} from './transfer';

/** Everything that the app needs from the device. Each entry point passes its own set to `App`. */
export interface AppDependencies {
  appLifecycle: AppLifecycle;
  audioClipPlayer: AudioClipPlayer;
  /** Replaces the bundled catalog. */
  catalogClient?: CatalogClient;
  clipboard: Clipboard;
  clock: Clock;
  documentPicker: DocumentPicker;
  downloader: Downloader;
  fileStore: FileStore;
  haptics: Haptics;
  incomingShareQueue: IncomingShareQueue;
  keepAwake: KeepAwake;
  linkService: LinkService;
  networkMonitor: NetworkMonitor;
  orientationController: OrientationController;
  photoLibraryWriter: PhotoLibraryWriter;
  photoPicker: PhotoPicker;
  randomSource: RandomSource;
  secureStore: SecureStore;
  shareService: ShareService;
  /** The text field for use inside a bottom sheet, which moves the sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  sqlDriver: SqlDriver;
  systemAppearance: SystemAppearance;
  viewCapture: ViewCapture;
  widgetStore: WidgetStore;
}
