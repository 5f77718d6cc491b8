import type { ThemePreference } from '../types/theme';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** Today's date in the device's current time zone, `YYYY-MM-DD`. */
  getLocalDate(): string;
}

export interface RandomSource {
  /** Returns a number in [0, 1). */
  getFraction(): number;
}

export interface NetworkMonitor {
  /** True only when the system reports no connection. Makes no request. */
  isOffline(): Promise<boolean>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LinkService {
  /** Returns the `epigraph://` URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each `epigraph://` URL that opens the running app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

export type Orientation = 'portrait' | 'landscape';

/** `system` lets the interface follow the device, unless the user has locked rotation. */
export type OrientationMode = Orientation | 'system';

export interface OrientationController {
  readonly isTablet: boolean;
  setMode(mode: OrientationMode): void;
  getInterfaceOrientation(): Orientation;
  subscribeToInterfaceOrientation(
    listener: (orientation: Orientation) => void,
  ): Unsubscribe;
  /** Reports how the device is held, in every mode. iOS reports nothing under rotation lock. */
  subscribeToDeviceOrientation(
    listener: (orientation: Orientation) => void,
  ): Unsubscribe;
}

export type HapticEffect = 'toggleOn' | 'toggleOff' | 'selection' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface SystemAppearance {
  /** Applies the app's theme to what the system draws: keyboard, share sheet, navigation bar. */
  setTheme(preference: ThemePreference): void;
}
