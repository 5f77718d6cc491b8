import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { startFakeServer } from '../../dev/fakeServer/server';
import { IMAGE_STYLE_SETTING } from '../../src/services/image/imageStyle';
import { readSetting } from '../../src/services/settings';
import { pressControl, renderApp } from '../support/renderApp';
import { QUOTE_TEXT, renderWithServices } from '../support/renderWithServices';

const HIDDEN = { includeHiddenElements: true };
const PHOTO_URI = 'file:///photo.jpg';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

afterEach(() => server.close());
afterEach(() => jest.restoreAllMocks());

/** Jest has no layout engine, so the tests send the layout events. */
function sendLayout(element, layout = { width: 300, height: 400 }) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}

/** Answers every pending text measurement. */
function completeTextFit() {
  for (;;) {
    const [probe] = screen.queryAllByTestId('text-fit-probe', HIDDEN);
    if (!probe) {
      return;
    }
    sendLayout(probe, { width: 60, height: 100 });
  }
}

async function showBuilder() {
  await pressControl(/^We suffer/);
  await pressControl('Make image');
  // Leaving the Style section unmounts the nine thumbnails, which are slow to render.
  await pressControl('Background', 'radio');
  sendLayout(screen.getByTestId('preview-stage'));
  completeTextFit();
}

async function openBuilder(services = []) {
  const app = await renderWithServices(server, services);
  // The fake server takes seconds to draw a full-size photo, and Jest never decodes it.
  const { downloader, fileStore } = app.dependencies;
  downloader.downloadFile = (_url, path) => fileStore.writeText(path, 'photo');
  await showBuilder();
  return app;
}

function findExportCanvas() {
  return screen.findByTestId('export-canvas', HIDDEN);
}

async function exportImage(buttonName) {
  await pressControl(buttonName);
  sendLayout(await findExportCanvas());
}

function getPreview() {
  return within(screen.getByTestId('preview-canvas', HIDDEN));
}

async function pickDevicePhoto(dependencies) {
  dependencies.photoPicker.nextPhotoUri = PHOTO_URI;
  await pressControl('Choose from your photos');
  return screen.findByTestId('background-photo', HIDDEN);
}

function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function relaunchBuilder({ context, dependencies }, expectedStyle) {
  await waitFor(async () =>
    expect(
      await readSetting(context.database, IMAGE_STYLE_SETTING),
    ).toMatchObject(expectedStyle),
  );
  screen.unmount();
  await renderApp({ dependencies });
  await showBuilder();
}

describe('controls', () => {
  it('hides the author when attribution is off', async () => {
    await openBuilder();
    expect(getPreview().getByText('Seneca', HIDDEN)).toBeOnTheScreen();

    await pressControl('Layout', 'radio');
    await pressControl('Attribution', 'checkbox');
    completeTextFit();

    expect(getPreview().queryByText('Seneca', HIDDEN)).toBeNull();
  });

  it('keeps the previous font on the canvas until the new one is fitted', async () => {
    await openBuilder();
    const getQuoteText = () => getPreview().getByText(QUOTE_TEXT, HIDDEN);

    await pressControl('Text', 'radio');
    await pressControl('Typewriter', 'radio');
    expect(getQuoteText()).toHaveStyle({ fontFamily: 'Literata-Regular' });

    completeTextFit();
    expect(getQuoteText()).toHaveStyle({ fontFamily: 'CourierPrime-Regular' });
  });

  it('lets a screen reader darken the background up to 80%', async () => {
    await openBuilder();

    for (let count = 0; count < 17; count += 1) {
      adjustSlider('Darken', 'increment');
    }

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      now: 80,
    });
  });

  it('restores the last style after a relaunch', async () => {
    const app = await openBuilder();
    await pressControl('9:16', 'radio');
    await pressControl('Navy', 'radio');

    await relaunchBuilder(app, { background: { kind: 'solid' } });

    expect(screen.getByRole('radio', { name: '9:16' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Navy' })).toBeChecked();
  });

  it('does not restore a photo', async () => {
    const app = await openBuilder();
    await pickDevicePhoto(app.dependencies);
    await pressControl('1:1', 'radio');

    await relaunchBuilder(app, { ratio: '1:1' });

    expect(screen.queryByTestId('background-photo', HIDDEN)).toBeNull();
  });

  it('limits the width of the ratio control in the header of a short screen', async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 375, height: 667, scale: 2, fontScale: 1 });

    await openBuilder();

    expect(screen.getByLabelText('Image shape')).toHaveStyle({ width: 148 });
  });

  it('starts the alignment control narrow enough to share its row', async () => {
    await openBuilder();

    await pressControl('Layout', 'radio');

    expect(screen.getByLabelText('Alignment')).toHaveStyle({ flexBasis: 144 });
  });

  it('has Android decode a device photo at full resolution', async () => {
    const { dependencies } = await openBuilder();

    const photo = await pickDevicePhoto(dependencies);

    expect(photo).toHaveProp('resizeMethod', 'none');
  });

  it('removes a photo that cannot be decoded, and says so', async () => {
    const { dependencies } = await openBuilder();

    fireEvent(await pickDevicePhoto(dependencies), 'error');

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
    expect(screen.queryByTestId('background-photo', HIDDEN)).toBeNull();
  });
});

describe('export', () => {
  it('saves to the photo library', async () => {
    const { dependencies } = await openBuilder();

    await exportImage('Save PNG');

    await screen.findByText('Saved to your photos');
    expect(dependencies.photoLibraryWriter.savedPaths).toEqual([
      'temporary/Seneca-quote.png',
    ]);
  });

  it('shares a PNG and keeps its file for the recipient', async () => {
    const { shareService, fileStore } = (await openBuilder()).dependencies;

    await exportImage('Share');

    await screen.findByRole('button', { name: 'Share', disabled: false });
    expect(shareService.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
    expect(fileStore.listPaths()).toContain(shareService.sharedFiles[0].path);
  });

  it('exports once for a double tap', async () => {
    const { dependencies } = await openBuilder();
    const button = screen.getByRole('button', { name: 'Save PNG' });

    fireEvent.press(button);
    fireEvent.press(button);
    sendLayout(await findExportCanvas());

    await screen.findByRole('button', { name: 'Save PNG', disabled: false });
    expect(dependencies.viewCapture.captures).toHaveLength(1);
  });

  it('waits for the text to be fitted to a new ratio', async () => {
    const { dependencies } = await openBuilder();
    await pressControl('9:16', 'radio');
    await pressControl('Save PNG');
    expect(screen.queryByTestId('export-canvas', HIDDEN)).toBeNull();

    completeTextFit();
    sendLayout(await findExportCanvas());

    await screen.findByText('Saved to your photos');
    expect(dependencies.viewCapture.captures).toMatchObject([
      { size: { width: 1080, height: 1920 } },
    ]);
  });

  it('waits for the photo to load', async () => {
    const { dependencies } = await openBuilder();
    await pickDevicePhoto(dependencies);
    await exportImage('Save PNG');
    await pressControl('Text', 'radio');
    expect(dependencies.viewCapture.captures).toEqual([]);

    const canvas = within(await findExportCanvas());
    fireEvent(canvas.getByTestId('background-photo', HIDDEN), 'load');

    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  });

  it('offers sharing when the photo permission is denied', async () => {
    const { dependencies } = await openBuilder();
    dependencies.photoLibraryWriter.isPermissionDenied = true;

    await exportImage('Save PNG');
    await pressControl('Share instead');

    await waitFor(() =>
      expect(dependencies.shareService.sharedFiles).toHaveLength(1),
    );
  });

  it('reports a full disk and allows another attempt', async () => {
    const { dependencies } = await openBuilder();
    dependencies.fileStore.isFull = true;

    await exportImage('Save PNG');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save PNG' })).toBeEnabled();
  });
});

describe('service photos', () => {
  async function loadServicePhoto() {
    await pressControl('Online photo');
    await screen.findByText(/^Photo by /, HIDDEN);
  }

  it('explains a missing key without a network request', async () => {
    await openBuilder();

    await pressControl('Online photo');

    await screen.findByRole('button', { name: 'Open Settings' });
    expect(server.getRequests()).toEqual([]);
  });

  it('exports the credit with attribution off', async () => {
    await openBuilder(['photo']);
    await loadServicePhoto();
    await pressControl('Layout', 'radio');
    await pressControl('Attribution', 'checkbox');
    completeTextFit();

    await pressControl('Save PNG');

    expect(
      within(await findExportCanvas()).getByText(/^Photo by \w+/, HIDDEN),
    ).toBeOnTheScreen();
  });

  it.each([
    ['unauthorized', 'Key rejected — check Settings.'],
    ['rateLimited', 'Rate limited, try later.'],
  ])(
    'shows the message for the %s failure',
    async (failure, expectedMessage) => {
      await openBuilder(['photo']);
      server.setFailure(failure);

      await pressControl('Online photo');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('loads the photo on Retry once the phone is online', async () => {
    const { networkMonitor } = (await openBuilder(['photo'])).dependencies;
    networkMonitor.setOffline(true);
    await pressControl('Online photo');
    await screen.findByText("You're offline");

    networkMonitor.setOffline(false);
    await pressControl('Retry');

    expect(await screen.findByText(/^Photo by /, HIDDEN)).toBeOnTheScreen();
  });

  it('abandons a slow photo when the user selects a color', async () => {
    await openBuilder(['photo']);
    server.setFailure('timeout');
    await pressControl('Online photo');
    await screen.findByRole('button', { name: 'Save PNG', disabled: true });

    await pressControl('Navy', 'radio');

    expect(
      await screen.findByRole('button', { name: 'Save PNG', disabled: false }),
    ).toBeOnTheScreen();
  });
});
