import { nativeModules } from './nativeModules';
import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  Platform,
} from 'react-native';
import { appLifecycle } from '../../src/platform/native/appLifecycle';
import { clock } from '../../src/platform/native/clock';
import { createLinkService } from '../../src/platform/native/linkService';
import { networkMonitor } from '../../src/platform/native/networkMonitor';
import { orientationController } from '../../src/platform/native/orientationController';

describe('networkMonitor', () => {
  function isOfflineWith(isConnected: boolean | null) {
    const state = { type: 'wifi', isConnected };
    nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    return networkMonitor.isOffline();
  }

  test.each([
    [true, false],
    [null, false],
    [false, true],
  ])(
    'maps isConnected %s to offline %s',
    async (isConnected, expectedResult) => {
      expect(await isOfflineWith(isConnected)).toBe(expectedResult);
    },
  );

  test('sends no reachability request', async () => {
    const fetchSpy = jest
      .spyOn(global, 'fetch')
      .mockResolvedValue({ status: 204 });

    await isOfflineWith(false);
    await isOfflineWith(true);

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('orientationController', () => {
  function setScreenSize(width: number, height: number) {
    const size = { width, height, scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
  }

  beforeEach(() => setScreenSize(390, 844));

  test.each([
    ['portrait', 'lockToPortrait'],
    ['landscape', 'lockToLandscape'],
    ['system', 'unlockAllOrientations'],
  ])('maps mode %s to %s', (mode, methodName) => {
    orientationController.setMode(mode);

    expect(nativeModules.Orientation[methodName]).toHaveBeenCalledTimes(1);
  });

  test('reports each rotation of the interface once', () => {
    const listener = jest.fn();
    const unsubscribe =
      orientationController.subscribeToInterfaceOrientation(listener);

    setScreenSize(844, 390);
    setScreenSize(844, 390);
    setScreenSize(390, 844);
    unsubscribe();

    expect(listener.mock.calls).toEqual([['landscape'], ['portrait']]);
  });

  test('reports only the device orientations that an interface can follow', () => {
    const listener = jest.fn();
    const unsubscribe =
      orientationController.subscribeToDeviceOrientation(listener);

    for (const deviceOrientation of [
      'LANDSCAPE-LEFT',
      'FACE-UP',
      'UNKNOWN',
      'PORTRAIT',
    ]) {
      DeviceEventEmitter.emit('deviceOrientationDidChange', {
        deviceOrientation,
      });
    }
    unsubscribe();

    expect(listener.mock.calls).toEqual([['landscape'], ['portrait']]);
  });

  test.each([
    [844, 390, false],
    [960, 600, true],
  ])(
    'maps an Android screen of %i by %i to isTablet %s',
    (width, height, expectedResult) => {
      const replacement = jest.replaceProperty(Platform, 'OS', 'android');
      setScreenSize(width, height);

      const { isTablet } = orientationController;
      replacement.restore();

      expect(isTablet).toBe(expectedResult);
    },
  );
});

describe('linkService', () => {
  test('returns the launch URL once', async () => {
    Linking.getInitialURL.mockResolvedValue('epigraph://new');
    const linkService = createLinkService();

    expect(await linkService.getInitialUrl()).toBe('epigraph://new');
    expect(await linkService.getInitialUrl()).toBeNull();
  });

  test('ignores a launch URL of another scheme', async () => {
    Linking.getInitialURL.mockResolvedValue('content://documents/1');

    expect(await createLinkService().getInitialUrl()).toBeNull();
  });

  test('passes only app URLs to a listener', () => {
    const listener = jest.fn();
    createLinkService().subscribe(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: 'file:///Inbox/quote.json' });
    emitUrl({ url: 'epigraph://quote/1' });

    expect(listener.mock.calls).toEqual([['epigraph://quote/1']]);
  });
});

describe('appLifecycle', () => {
  test('treats the inactive state as foreground', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    for (const state of [
      'inactive',
      'active',
      'inactive',
      'background',
      'active',
    ]) {
      AppState.currentState = state;
      emitChange(state);
    }

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('clock', () => {
  test.each([
    [0, 1],
    [23, 59],
  ])('returns the zero-padded local date at %i:%i', (hour, minute) => {
    jest
      .spyOn(Date, 'now')
      .mockReturnValueOnce(new Date(2027, 2, 4, hour, minute).getTime());

    expect(clock.getLocalDate()).toBe('2027-03-04');
  });
});
