import {
  deviceDirectory,
  nativeModules,
  writeDeviceFile,
} from './nativeModules';
import { writeFileSync } from 'node:fs';
import { PixelRatio, Platform } from 'react-native';
import { waitFor } from '@testing-library/react-native';
import { audioClipPlayer } from '../../src/platform/native/audioClipPlayer';
import { downloader } from '../../src/platform/native/downloader';
import { fileStore } from '../../src/platform/native/fileStore';
import { photoLibraryWriter } from '../../src/platform/native/photoLibraryWriter';
import { photoPicker } from '../../src/platform/native/photoPicker';
import { viewCapture } from '../../src/platform/native/viewCapture';

const {
  ImagePicker,
  ReactNativeBlobUtil,
  RNCCameraRoll,
  RNPermissions,
  RNSound,
  RNViewShot,
} = nativeModules;

beforeEach(() => jest.clearAllMocks());

describe('photoPicker', () => {
  function pickWithResponse(response) {
    ImagePicker.launchImageLibrary.mockImplementationOnce(
      (_options, callback) => callback(response),
    );
    return photoPicker.pickPhoto();
  }

  test('returns the URI of the photo', async () => {
    expect(
      await pickWithResponse({ assets: [{ uri: 'file:///photo.jpg' }] }),
    ).toBe('file:///photo.jpg');
  });

  test('returns null when the user cancels', async () => {
    expect(await pickWithResponse({ didCancel: true })).toBeNull();
  });

  test('rejects when the picker resolves with an error code', async () => {
    await expect(pickWithResponse({ errorCode: 'others' })).rejects.toThrow(
      'others',
    );
  });
});

describe('photoLibraryWriter', () => {
  afterEach(() => jest.restoreAllMocks());

  function simulateAndroid(apiLevel: number) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  test('saves with add-only access on iOS', async () => {
    RNPermissions.request.mockResolvedValueOnce('granted');

    expect(await photoLibraryWriter.saveImage('temporary/quote.png')).toBe(
      'saved',
    );
    expect(RNPermissions.request).toHaveBeenCalledWith(
      'ios.permission.PHOTO_LIBRARY_ADD_ONLY',
    );
    expect(RNCCameraRoll.saveToCameraRoll).toHaveBeenCalledWith(
      `file://${deviceDirectory}/Caches/temporary/quote.png`,
      {
        type: 'photo',
        album: '',
      },
    );
  });

  test.each(['denied', 'blocked'])(
    'saves nothing when the permission is %s',
    async status => {
      RNPermissions.request.mockResolvedValueOnce(status);

      expect(await photoLibraryWriter.saveImage('temporary/quote.png')).toBe(
        'denied',
      );
      expect(RNCCameraRoll.saveToCameraRoll).not.toHaveBeenCalled();
    },
  );

  test('requests a permission on Android API 28', async () => {
    simulateAndroid(28);
    RNPermissions.request.mockResolvedValueOnce('denied');

    expect(await photoLibraryWriter.saveImage('temporary/quote.png')).toBe(
      'denied',
    );
  });

  test('requests no permission on Android API 29', async () => {
    simulateAndroid(29);

    expect(await photoLibraryWriter.saveImage('temporary/quote.png')).toBe(
      'saved',
    );
    expect(RNPermissions.request).not.toHaveBeenCalled();
  });
});

describe('viewCapture', () => {
  const viewTag = 1;
  const size = { width: 1080, height: 1920 };

  beforeEach(() =>
    RNViewShot.captureRef.mockResolvedValueOnce(
      writeDeviceFile('capture.png', 'png'),
    ),
  );

  test('requests the size in pixels, whatever the screen density', async () => {
    await viewCapture.capturePng(viewTag, size, 'temporary/sized.png');

    const [, { width, height }] = RNViewShot.captureRef.mock.lastCall;
    expect({
      width: width * PixelRatio.get(),
      height: height * PixelRatio.get(),
    }).toEqual(size);
  });

  test('moves the capture into the store', async () => {
    await viewCapture.capturePng(viewTag, size, 'temporary/moved.png');

    expect(await fileStore.getFileInfo('temporary/moved.png')).toMatchObject({
      byteCount: 3,
    });
  });
});

describe('downloader', () => {
  const photoUrl = 'https://photos.test/1.jpg';

  /** Writes a body, then completes with `status`. Without `status`, the request stays pending. */
  function mockResponse(status?: number) {
    ReactNativeBlobUtil.fetchBlob.mockImplementationOnce(
      (options, _taskId, _method, _url, _headers, _body, callback) => {
        writeFileSync(options.path, 'body');
        if (status) {
          setImmediate(callback, null, 'path', options.path, { status });
        }
      },
    );
  }

  async function listPartialFiles() {
    const files = await fileStore.listFiles('temporary');
    return files.filter(file => file.path.endsWith('.part'));
  }

  test('stores the body of a successful response', async () => {
    mockResponse(200);

    await downloader.downloadFile(
      photoUrl,
      'photos/found.jpg',
      new AbortController().signal,
    );

    expect(await fileStore.getFileInfo('photos/found.jpg')).toMatchObject({
      byteCount: 4,
    });
  });

  test('rejects and leaves no file on an error status', async () => {
    mockResponse(404);

    await expect(
      downloader.downloadFile(
        photoUrl,
        'photos/missing.jpg',
        new AbortController().signal,
      ),
    ).rejects.toThrow('404');
    expect(await fileStore.getFileInfo('photos/missing.jpg')).toBeNull();
    expect(await listPartialFiles()).toEqual([]);
  });

  test('cancels the request and leaves no file when the signal aborts', async () => {
    mockResponse();
    const controller = new AbortController();
    const download = downloader.downloadFile(
      photoUrl,
      'photos/slow.jpg',
      controller.signal,
    );
    await waitFor(() =>
      expect(ReactNativeBlobUtil.fetchBlob).toHaveBeenCalled(),
    );

    controller.abort();

    await expect(download).rejects.toThrow('canceled');
    expect(ReactNativeBlobUtil.cancelRequest).toHaveBeenCalled();
    expect(await listPartialFiles()).toEqual([]);
  });

  test('sends no request when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(
      downloader.downloadFile(photoUrl, 'photos/late.jpg', controller.signal),
    ).rejects.toThrow('aborted');
    expect(ReactNativeBlobUtil.fetchBlob).not.toHaveBeenCalled();
  });
});

describe('audioClipPlayer', () => {
  function loadWithResult(error, properties?) {
    RNSound.prepare.mockImplementationOnce((_uri, _key, _options, callback) =>
      setImmediate(callback, error, properties),
    );
    return audioClipPlayer.loadClip('audio/clip.mp3');
  }

  test('reports the duration of a loaded clip', async () => {
    expect(await loadWithResult(null, { duration: 4.5 })).toMatchObject({
      durationSeconds: 4.5,
    });
  });

  test('rejects when the file is not playable', async () => {
    await expect(
      loadWithResult({ message: 'resource not found' }),
    ).rejects.toThrow('resource not found');
  });

  test('calls onEnd when playback fails', async () => {
    const clip = await loadWithResult(null, { duration: 4.5 });
    RNSound.play.mockImplementationOnce((_key, callback) => callback(false));
    const onEnd = jest.fn();

    clip.play(onEnd);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('reports the playback position', async () => {
    const clip = await loadWithResult(null, { duration: 4.5 });
    RNSound.getCurrentTime.mockImplementationOnce((_key, callback) =>
      callback(1.25, true),
    );

    expect(await clip.getPositionSeconds()).toBe(1.25);
  });

  test('resolves the position of a released clip', async () => {
    const clip = await loadWithResult(null, { duration: 4.5 });
    clip.release();

    expect(await clip.getPositionSeconds()).toBe(0);
  });
});
