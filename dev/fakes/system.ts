import { createEmitter } from '../../src/utils/emitter';
import type {
  AppLifecycle,
  HapticEffect,
  Haptics,
  KeepAwake,
  LinkService,
  NetworkMonitor,
  SystemAppearance,
} from '../../src/platform/system';
import type { ThemePreference } from '../../src/types/theme';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOffline(isOffline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  let isOffline = false;
  return {
    isOffline: async () => isOffline,
    setOffline(value) {
      isOffline = value;
    },
  };
}

export interface FakeAppLifecycle extends AppLifecycle {
  /** Notifies the subscribers, also when the value is unchanged. */
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: listeners.subscribe,
    setForeground(value) {
      isForeground = value;
      listeners.emit(value);
    },
  };
}

export interface FakeLinkService extends LinkService {
  initialUrl: string | null;
  readonly openedUrls: string[];
  /** Delivers `url` to the running app. */
  sendUrl(url: string): void;
}

export function createFakeLinkService(): FakeLinkService {
  const listeners = createEmitter<string>();
  const service: FakeLinkService = {
    initialUrl: null,
    openedUrls: [],
    getInitialUrl: async () => service.initialUrl,
    subscribe: listeners.subscribe,
    sendUrl: listeners.emit,
    async openUrl(url) {
      service.openedUrls.push(url);
    },
  };
  return service;
}

export interface FakeHaptics extends Haptics {
  readonly playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return {
    playedEffects,
    playEffect(effect) {
      playedEffects.push(effect);
    },
  };
}

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}

export interface FakeSystemAppearance extends SystemAppearance {
  theme: ThemePreference;
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  const appearance: FakeSystemAppearance = {
    theme: 'system',
    setTheme(preference) {
      appearance.theme = preference;
    },
  };
  return appearance;
}
