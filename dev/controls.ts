import type { Orientation } from '../src/platform/system';
import { addQuotes } from '../src/services/addQuotes';
import type { ServiceContext } from '../src/services/context';
import type { ServiceKind } from '../src/types/remote';
import type { BrowserDependencies } from './browser/createBrowserDependencies';
import { setFontScale } from './browser/fontScale';
import { createStoredValue } from './browser/storedValue';
import { configureFakeServices } from './fakeServer/configureServices';
import {
  type FailureMode,
  fetchRequestLog,
  getSessionUrl,
  type LoggedRequest,
  putFailure,
} from './fakeServer/protocol';
import {
  parseQuoteFixtures,
  type QuoteFixture,
  SAMPLE_QUOTES,
} from './quoteFixtures';

/** What the dev panel and the Playwright tests can do to the running app. */
export interface PreviewControls {
  /** The stand-ins, for state that has no method below. */
  dependencies: BrowserDependencies;
  /** Resolves once the database is open. */
  getContext(): Promise<ServiceContext>;
  /** Adds the quotes, the last one as the newest, and returns their ids. */
  addQuotes(fixtures: QuoteFixture[]): Promise<string[]>;
  /** Returns the ids in the order of `SAMPLE_QUOTES`. */
  loadSampleLibrary(): Promise<string[]>;
  /** Erases the database, files, keys and date offset. Reload the page afterwards. */
  eraseData(): Promise<void>;
  rotateDevice(orientation: Orientation): void;
  setRotationLocked(isLocked: boolean): void;
  setFontScale(scale: number): void;
  setOffline(isOffline: boolean): void;
  setPhotoPermissionDenied(isDenied: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Moves the app to the background, advances the date, and returns the app to the foreground. */
  advanceDays(dayCount: number): void;
  /** Stores the fake server's address and test keys for `services`, or for all three. */
  installTestKeys(services?: ServiceKind[]): Promise<void>;
  setServiceFailure(failure: FailureMode | null): Promise<void>;
  getServiceRequests(): Promise<LoggedRequest[]>;
  /** Delivers an `epigraph://` URL, as a tap on the widget does. */
  sendLink(url: string): void;
  sendText(text: string): void;
  sendFile(fileName: string, content: string | Uint8Array): Promise<void>;
}

declare global {
  interface Window {
    /** Set on the app's window, before the `previewstart` event. */
    preview: PreviewControls;
  }
}

/** Each browser profile has its own failure mode and request log on the fake server. */
function getFakeSessionUrl(): string {
  const sessionId = createStoredValue<string | null>('fakeSessionId', null);
  sessionId.value ??= crypto.randomUUID();
  return getSessionUrl(import.meta.env.FAKE_SERVER_URL, sessionId.value);
}

export function createPreviewControls(
  dependencies: BrowserDependencies,
  contextPromise: Promise<ServiceContext>,
): PreviewControls {
  const { appLifecycle, incomingShareQueue, orientationController } =
    dependencies;
  return {
    dependencies,
    getContext: () => contextPromise,
    addQuotes: async fixtures =>
      addQuotes(await contextPromise, parseQuoteFixtures(fixtures)),
    async loadSampleLibrary() {
      const oldestFirst = [...SAMPLE_QUOTES].reverse();
      return (await addQuotes(await contextPromise, oldestFirst)).reverse();
    },
    async eraseData() {
      await dependencies.sqlDriver.erase();
      await dependencies.fileStore.erase();
      localStorage.clear();
    },
    rotateDevice: orientationController.rotateDevice,
    setRotationLocked: orientationController.setRotationLocked,
    setFontScale,
    setOffline: dependencies.networkMonitor.setOffline,
    setPhotoPermissionDenied(isDenied) {
      dependencies.photoLibraryWriter.isPermissionDenied = isDenied;
    },
    setForeground: appLifecycle.setForeground,
    advanceDays(dayCount) {
      appLifecycle.setForeground(false);
      dependencies.clock.advanceDays(dayCount);
      appLifecycle.setForeground(true);
    },
    installTestKeys: async services =>
      configureFakeServices(
        await contextPromise,
        getFakeSessionUrl(),
        services,
      ),
    setServiceFailure: failure => putFailure(getFakeSessionUrl(), failure),
    getServiceRequests: () => fetchRequestLog(getFakeSessionUrl()),
    sendLink: dependencies.linkService.sendUrl,
    sendText: incomingShareQueue.sendText,
    sendFile: incomingShareQueue.sendFile,
  };
}
