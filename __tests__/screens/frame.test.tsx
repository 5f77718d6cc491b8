import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Dimensions, Image, StatusBar } from 'react-native';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { SLIDE_DURATION_MS } from '../../src/hooks/frame/useSlideTimer';
import { removeServiceKey } from '../../src/services/remote/serviceSettings';
import { chooseMenuItem } from '../support/librarySteps';
import { pressControl, renderApp } from '../support/renderApp';
import { QUOTE_TEXT, renderWithServices } from '../support/renderWithServices';

const QUOTES = [{ text: 'Third' }, { text: 'Second' }, { text: 'First' }];

function rotateDevice({ orientationController }, orientation) {
  return act(async () => orientationController.rotateDevice(orientation));
}

async function findInFrame(text) {
  return within(await screen.findByTestId('frame')).findByText(text);
}

async function renderLibrary() {
  const { dependencies } = await renderApp({ quotes: QUOTES });
  await screen.findByText('First');
  return dependencies;
}

async function renderFrame() {
  const dependencies = await renderLibrary();
  await rotateDevice(dependencies, 'landscape');
  await findInFrame('First');
  return dependencies;
}

function isStatusBarHidden() {
  return screen.UNSAFE_getAllByType(StatusBar).some(bar => bar.props.hidden);
}

test('acceptance 11: without a photo key, landscape shows the quote over a gradient with no credit', async () => {
  const dependencies = await renderLibrary();

  await rotateDevice(dependencies, 'landscape');

  expect(await findInFrame('First')).toBeOnTheScreen();
  expect(screen.getByTestId('frame-gradient')).toBeOnTheScreen();
  expect(screen.queryByText(/^Photo by/)).toBeNull();
});

test('from Detail, the frame starts on that quote', async () => {
  const dependencies = await renderLibrary();
  await userEvent.press(screen.getByText('Second'));
  await screen.findByRole('button', { name: 'Edit' });

  await rotateDevice(dependencies, 'landscape');

  expect(await findInFrame('Second')).toBeOnTheScreen();
});

test('the frame does not open over a sheet, nor when the sheet closes', async () => {
  const dependencies = await renderLibrary();
  await pressControl('More options');
  await screen.findByText('Library options');

  await rotateDevice(dependencies, 'landscape');
  await pressControl('Close');

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  expect(dependencies.orientationController.getMode()).toBe('portrait');
});

test('a menu opens the frame in landscape under rotation lock', async () => {
  const { orientationController } = await renderLibrary();
  orientationController.setRotationLocked(true);

  await chooseMenuItem('Photo frame');

  await findInFrame('First');
  expect(orientationController.getInterfaceOrientation()).toBe('landscape');
});

test('the open frame keeps the screen awake and hides the status bar', async () => {
  const { keepAwake } = await renderFrame();

  expect(keepAwake.isEnabled).toBe(true);
  expect(isStatusBarHidden()).toBe(true);
});

test('a screen above the frame restores sleep, the status bar and portrait', async () => {
  const { keepAwake, incomingShareQueue, orientationController } =
    await renderFrame();

  await act(async () => incomingShareQueue.sendText('Shared text'));

  await screen.findByText('New quote');
  expect(keepAwake.isEnabled).toBe(false);
  expect(isStatusBarHidden()).toBe(false);
  expect(orientationController.getInterfaceOrientation()).toBe('portrait');
});

test('with an empty library, the frame leads to the Editor', async () => {
  const { dependencies } = await renderApp();
  await rotateDevice(dependencies, 'landscape');

  await pressControl('Add a quote');

  expect(await screen.findByText('New quote')).toBeOnTheScreen();
});

describe('timer', () => {
  afterEach(() => jest.useRealTimers());

  /** Returns with the slide timer on the fake clock, and the app in the background. */
  async function renderBackgroundFrame() {
    const dependencies = await renderFrame();
    act(() => dependencies.appLifecycle.setForeground(false));
    jest.useFakeTimers({
      doNotFake: [
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
      ],
    });
    return dependencies;
  }

  /** The second step delivers the quote that the first one requested. */
  async function elapseSlideDuration() {
    await act(async () => jest.advanceTimersByTime(SLIDE_DURATION_MS));
    await act(async () => jest.advanceTimersByTime(1));
  }

  test('advances after 30 seconds in the foreground', async () => {
    const { appLifecycle } = await renderBackgroundFrame();
    act(() => appLifecycle.setForeground(true));

    await elapseSlideDuration();

    expect(screen.getByTestId('frame-quote')).toHaveTextContent(/^Second/);
  });

  test('stops in the background', async () => {
    const { appLifecycle } = await renderBackgroundFrame();
    act(() => appLifecycle.setForeground(true));
    act(() => appLifecycle.setForeground(false));

    await elapseSlideDuration();

    expect(screen.getByTestId('frame-quote')).toHaveTextContent(/^First/);
  });
});

describe('with a photo key', () => {
  const CREDIT = 'Photo by Test Studio A';
  let server: FakeServer;

  beforeEach(async () => {
    server = await startFakeServer();
  });
  afterEach(() => server.close());
  afterEach(() => jest.restoreAllMocks());

  async function renderPhotoFrame() {
    const app = await renderWithServices(server, ['photo']);
    // The fake server takes seconds to draw a full-screen image, which Jest never decodes.
    app.dependencies.downloader.downloadFile = jest.fn((_url, path) =>
      app.dependencies.fileStore.writeBytes(path, new Uint8Array(1)),
    );
    await rotateDevice(app.dependencies, 'landscape');
    await findInFrame(QUOTE_TEXT);
    return app;
  }

  async function waitForPreload({ fileStore }) {
    await waitFor(async () =>
      expect(await fileStore.listFiles('photos')).toHaveLength(2),
    );
  }

  test("the credit opens the photographer's page", async () => {
    const { dependencies } = await renderPhotoFrame();

    await pressControl(CREDIT, 'link');

    expect(dependencies.linkService.openedUrls).toEqual([
      expect.stringContaining('/photographers/profile'),
    ]);
  });

  test('a photo is no wider than the 2,048 pixels that Android decodes in full', async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 932, height: 430, scale: 3, fontScale: 1 });

    const { downloader } = (await renderPhotoFrame()).dependencies;

    await findInFrame(CREDIT);
    expect(downloader.downloadFile.mock.lastCall[0]).toContain('w=2048&h=945');
  });

  test('the next photo is preloaded, so it shows after the network is lost', async () => {
    const { dependencies } = await renderPhotoFrame();
    await waitForPreload(dependencies);
    dependencies.networkMonitor.setOffline(true);

    await pressControl('Next quote');

    expect(await findInFrame('Photo by Test Studio B')).toBeOnTheScreen();
  });

  test('a photo that cannot be decoded gives a gradient with no credit', async () => {
    await renderPhotoFrame();
    await findInFrame(CREDIT);

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.getByTestId('frame-gradient')).toBeOnTheScreen();
    expect(screen.queryByText(CREDIT)).toBeNull();
  });

  test('a failing service gives a gradient with no message', async () => {
    server.setFailure('rateLimited');
    await renderPhotoFrame();
    await waitFor(() => expect(server.getRequests()).toHaveLength(1));

    await pressControl('Next quote');

    expect(screen.getByTestId('frame-gradient')).toBeOnTheScreen();
    expect(screen.queryByText(/Rate limited|^Photo by/)).toBeNull();
  });

  test('removing the key deletes the cached photos', async () => {
    const { context, dependencies } = await renderPhotoFrame();
    await waitForPreload(dependencies);

    await act(() => removeServiceKey(context, 'photo'));

    await waitFor(async () =>
      expect(await dependencies.fileStore.listFiles('photos')).toEqual([]),
    );
  });
});
