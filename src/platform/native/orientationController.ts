import { Dimensions, Platform } from 'react-native';
import OrientationLocker from 'react-native-orientation-locker';
import type { Orientation, OrientationController } from '../system';

/** MainActivity.kt uses the same threshold. */
const TABLET_MIN_WIDTH = 600;

/** Face up, face down, upside down and unknown have no entry, because a phone's interface ignores them. */
const DEVICE_ORIENTATIONS: Record<string, Orientation> = {
  PORTRAIT: 'portrait',
  'LANDSCAPE-LEFT': 'landscape',
  'LANDSCAPE-RIGHT': 'landscape',
};

function isTabletDevice(): boolean {
  if (Platform.OS === 'ios') {
    return Platform.isPad;
  }
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_WIDTH;
}

/**
 * The library's own interface events depend on a sensor reading, so they miss a programmatic
 * rotation on iOS and precede it on Android. The screen's dimensions change with every rotation.
 */
function getInterfaceOrientation(): Orientation {
  const { width, height } = Dimensions.get('screen');
  return width > height ? 'landscape' : 'portrait';
}

export const orientationController: OrientationController = {
  get isTablet() {
    return isTabletDevice();
  },

  setMode(mode) {
    switch (mode) {
      case 'portrait':
        return OrientationLocker.lockToPortrait();
      case 'landscape':
        return OrientationLocker.lockToLandscape();
      case 'system':
        return OrientationLocker.unlockAllOrientations();
    }
  },

  getInterfaceOrientation,

  subscribeToInterfaceOrientation(listener) {
    let previousOrientation = getInterfaceOrientation();
    const subscription = Dimensions.addEventListener('change', () => {
      const orientation = getInterfaceOrientation();
      if (orientation !== previousOrientation) {
        previousOrientation = orientation;
        listener(orientation);
      }
    });
    return () => subscription.remove();
  },

  subscribeToDeviceOrientation(listener) {
    function handleChange(deviceOrientation: string): void {
      const orientation = DEVICE_ORIENTATIONS[deviceOrientation];
      if (orientation) {
        listener(orientation);
      }
    }
    OrientationLocker.addDeviceOrientationListener(handleChange);
    return () =>
      OrientationLocker.removeDeviceOrientationListener(handleChange);
  },
};
