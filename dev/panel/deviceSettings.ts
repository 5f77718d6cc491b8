import type { PreviewControls } from '../controls';
import type { FailureMode } from '../fakeServer/protocol';

/** The state of the emulated phone, which outlives a relaunch of the app. */
export interface DeviceSettings {
  isDark: boolean;
  isLargeText: boolean;
  isOffline: boolean;
  isPhotoPermissionDenied: boolean;
  isRotationLocked: boolean;
  isSideways: boolean;
  serviceFailure: FailureMode | null;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isDark: matchMedia('(prefers-color-scheme: dark)').matches,
  isLargeText: false,
  isOffline: false,
  isPhotoPermissionDenied: false,
  isRotationLocked: false,
  isSideways: false,
  serviceFailure: null,
};

/** `PhoneFrame` applies `isDark`, as the frame's color scheme. */
export function applyDeviceSettings(
  controls: PreviewControls,
  settings: DeviceSettings,
): void {
  controls.setFontScale(settings.isLargeText ? 2 : 1);
  controls.setOffline(settings.isOffline);
  controls.setPhotoPermissionDenied(settings.isPhotoPermissionDenied);
  controls.setRotationLocked(settings.isRotationLocked);
  controls.rotateDevice(settings.isSideways ? 'landscape' : 'portrait');
  controls.setServiceFailure(settings.serviceFailure);
}
