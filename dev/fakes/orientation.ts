import { createEmitter } from '../../src/utils/emitter';
import type {
  Orientation,
  OrientationController,
  OrientationMode,
} from '../../src/platform/system';

export interface FakeOrientationController extends OrientationController {
  isTablet: boolean;
  getMode(): OrientationMode;
  /** Turns the device. Under rotation lock no subscriber is notified, as on iOS. */
  rotateDevice(orientation: Orientation): void;
  setRotationLocked(isLocked: boolean): void;
}

export function createFakeOrientationController(): FakeOrientationController {
  const interfaceListeners = createEmitter<Orientation>();
  const deviceListeners = createEmitter<Orientation>();
  let mode: OrientationMode = 'system';
  let deviceOrientation: Orientation = 'portrait';
  let interfaceOrientation: Orientation = 'portrait';
  let isRotationLocked = false;

  function updateInterfaceOrientation(): void {
    const systemOrientation = isRotationLocked ? 'portrait' : deviceOrientation;
    const orientation = mode === 'system' ? systemOrientation : mode;
    if (orientation !== interfaceOrientation) {
      interfaceOrientation = orientation;
      interfaceListeners.emit(orientation);
    }
  }

  return {
    isTablet: false,
    getMode: () => mode,
    getInterfaceOrientation: () => interfaceOrientation,
    subscribeToInterfaceOrientation: interfaceListeners.subscribe,
    subscribeToDeviceOrientation: deviceListeners.subscribe,
    setMode(value) {
      mode = value;
      updateInterfaceOrientation();
    },
    rotateDevice(orientation) {
      const hasChanged = orientation !== deviceOrientation;
      deviceOrientation = orientation;
      if (hasChanged && !isRotationLocked) {
        deviceListeners.emit(orientation);
      }
      updateInterfaceOrientation();
    },
    setRotationLocked(isLocked) {
      isRotationLocked = isLocked;
      updateInterfaceOrientation();
    },
  };
}
