import { addDays, format } from 'date-fns';
import { createEmitter } from '../../src/utils/emitter';
import type { SecureStore, WidgetStore } from '../../src/platform/storage';
import type { Clock, Unsubscribe } from '../../src/platform/system';
import {
  createFakeOrientationController,
  type FakeOrientationController,
} from '../fakes/orientation';
import {
  createFakeAppLifecycle,
  createFakeLinkService,
  type FakeAppLifecycle,
  type FakeLinkService,
} from '../fakes/system';
import { createStoredValue } from './storedValue';

const MIN_TABLET_SIZE = 600;

export interface BrowserClock extends Clock {
  advanceDays(dayCount: number): void;
}

/** The real time, plus a stored number of days. */
export function createBrowserClock(): BrowserClock {
  const dayOffset = createStoredValue('dayOffset', 0);
  const getDate = (): Date => addDays(Date.now(), dayOffset.value);
  return {
    getTimestamp: () => getDate().getTime(),
    getLocalDate: () => format(getDate(), 'yyyy-MM-dd'),
    advanceDays(dayCount) {
      dayOffset.value += dayCount;
    },
  };
}

/** Stores secrets unencrypted in `localStorage`. */
export function createBrowserSecureStore(): SecureStore {
  return {
    getSecret: async name => localStorage.getItem(`secret:${name}`),
    setSecret: async (name, value) =>
      localStorage.setItem(`secret:${name}`, value),
    removeSecret: async name => localStorage.removeItem(`secret:${name}`),
  };
}

export interface BrowserWidgetStore extends WidgetStore {
  readSnapshot(): string | null;
  subscribe(listener: () => void): Unsubscribe;
}

export function createBrowserWidgetStore(): BrowserWidgetStore {
  const listeners = createEmitter();
  return {
    subscribe: listeners.subscribe,
    readSnapshot: () => localStorage.getItem('widgetSnapshot'),
    async writeSnapshot(snapshotJson) {
      localStorage.setItem('widgetSnapshot', snapshotJson);
      listeners.emit();
    },
  };
}

export function createBrowserAppLifecycle(): FakeAppLifecycle {
  const lifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    lifecycle.setForeground(!document.hidden),
  );
  return lifecycle;
}

/** The `link` query parameter is the URL that launched the app. */
export function createBrowserLinkService(): FakeLinkService {
  const service = createFakeLinkService();
  const recordUrl = service.openUrl;
  service.initialUrl = new URLSearchParams(location.search).get('link');
  service.openUrl = async url => {
    await recordUrl(url);
    window.open(url, '_blank', 'noopener');
  };
  return service;
}

/**
 * On an emulated device, the dev panel or a test turns the device and resizes the window to match
 * the interface. Otherwise the shape of the window is the device's orientation.
 */
export function createBrowserOrientationController(
  isEmulatedDevice: boolean,
): FakeOrientationController {
  const controller = createFakeOrientationController();

  function readWindowSize(): void {
    controller.isTablet = Math.min(innerWidth, innerHeight) >= MIN_TABLET_SIZE;
    if (!isEmulatedDevice) {
      controller.rotateDevice(
        innerWidth > innerHeight ? 'landscape' : 'portrait',
      );
    }
  }

  readWindowSize();
  window.addEventListener('resize', readWindowSize);
  return controller;
}
