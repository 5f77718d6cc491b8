import type { Page } from '@playwright/test';
import { createLandscapePng } from '../../dev/fakeServer/landscape';
import {
  IMAGE_QUOTES,
  openImageBuilder,
  pickDevicePhoto,
  selectOptions,
} from '../support/imageBuilder';
import { defineScene } from './defineScene';

async function requestServicePhoto(page: Page): Promise<void> {
  await selectOptions(page, 'Background');
  await page.getByRole('button', { name: 'Online photo' }).click();
}

defineScene('image-templates', ({ page, app }) => openImageBuilder(page, app));

defineScene('image-background', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await selectOptions(page, 'Card', 'Background', 'Sunset gradient');
});

defineScene('image-text', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await selectOptions(page, 'Editorial', '1:1', 'Text', 'Gold');
});

defineScene('image-layout', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await selectOptions(page, 'Poster', '9:16', 'Layout');
});

defineScene('image-longest-quote', async ({ page, app }) => {
  await openImageBuilder(page, app, IMAGE_QUOTES.longest);
  await selectOptions(page, 'Page');
});

defineScene('image-right-to-left', async ({ page, app }) => {
  await openImageBuilder(page, app, IMAGE_QUOTES.arabic);
  await selectOptions(page, 'Layout');
});

defineScene('image-device-photo', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await selectOptions(page, 'Note', 'Background');
  await pickDevicePhoto(page, createLandscapePng(1, 1080, 1350));
  await page.getByTestId('background-photo').waitFor();
});

defineScene('image-service-photo', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await app.controls.installTestKeys(['photo']);
  await requestServicePhoto(page);
  await page.getByText(/^Photo by /).waitFor();
});

defineScene('image-service-photo-loading', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await app.controls.installTestKeys(['photo']);
  await app.controls.setServiceFailure('timeout');
  await requestServicePhoto(page);
  await page
    .getByRole('button', { name: 'Save PNG', disabled: true })
    .waitFor();
});

defineScene('image-missing-key', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await requestServicePhoto(page);
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
});

defineScene('image-offline', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await app.controls.installTestKeys(['photo']);
  await app.controls.setOffline(true);
  await requestServicePhoto(page);
  await page.getByText("You're offline").waitFor();
});

defineScene('image-permission-denied', async ({ page, app }) => {
  await openImageBuilder(page, app);
  await app.controls.setPhotoPermissionDenied(true);
  await page.getByRole('button', { name: 'Save PNG' }).click();
  await page.getByRole('button', { name: 'Share instead' }).waitFor();
});
