import {
  FRAME_QUOTES,
  openFrameWith,
  waitForSlide,
} from '../support/frameSteps';
import { defineScene } from './defineScene';

defineScene('frame-gradient', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await app.controls.rotateDevice('landscape');
  await waitForSlide(page);
});

defineScene('frame-photo', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await app.controls.installTestKeys(['photo']);
  await app.controls.rotateDevice('landscape');
  await waitForSlide(page, 'Photo by');
});

for (const [name, quote] of Object.entries(FRAME_QUOTES)) {
  defineScene(`frame-${name}`, async ({ page, app }) => {
    await openFrameWith(app, [quote], { hasPhotoKey: true });
    await waitForSlide(page, 'Photo by');
  });
}

defineScene('frame-empty', async ({ page, app }) => {
  await openFrameWith(app, []);
  await page.getByText('Nothing to frame yet').waitFor();
});

defineScene('frame-error', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await app.waitUntilIdle();
  await page.evaluate(async () =>
    (await window.preview.getContext()).database.destroy(),
  );
  await app.controls.rotateDevice('landscape');
  await page.getByTestId('frame').getByText('Retry').waitFor();
});
