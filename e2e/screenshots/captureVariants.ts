import path from 'node:path';
import type { Page } from '@playwright/test';
import type { PreviewApp } from '../support/previewApp';
import { orientSize, SCREEN_SIZES } from '../support/screenSizes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const VARIANTS = [
  { name: 'phone-light', size: 'phone', colorScheme: 'light', fontScale: 1 },
  { name: 'phone-dark', size: 'phone', colorScheme: 'dark', fontScale: 1 },
  { name: 'small-dark', size: 'small', colorScheme: 'dark', fontScale: 1 },
  { name: 'small-light', size: 'small', colorScheme: 'light', fontScale: 1 },
  { name: 'large-text', size: 'phone', colorScheme: 'light', fontScale: 2 },
  { name: 'tablet-light', size: 'tablet', colorScheme: 'light', fontScale: 1 },
  { name: 'tablet-dark', size: 'tablet', colorScheme: 'dark', fontScale: 1 },
] as const;

/** The `VARIANTS` environment variable lists parts of names, such as `phone,large-text`. */
function selectVariants(): (typeof VARIANTS)[number][] {
  const filters = (process.env.VARIANTS ?? '').split(',');
  const variants = VARIANTS.filter(({ name }) =>
    filters.some(filter => name.includes(filter)),
  );
  if (variants.length === 0) {
    const names = VARIANTS.map(({ name }) => name).join(', ');
    throw new Error(`VARIANTS "${filters}" matches none of: ${names}`);
  }
  return variants;
}

/** Writes what is on screen to `screenshots/<variant>/<sceneName>.png`, in its current orientation. */
export async function captureVariants(
  page: Page,
  app: PreviewApp,
  sceneName: string,
): Promise<void> {
  const orientation = await page.evaluate(() =>
    window.preview.dependencies.orientationController.getInterfaceOrientation(),
  );
  for (const { name, size, colorScheme, fontScale } of selectVariants()) {
    await page.setViewportSize(orientSize(SCREEN_SIZES[size], orientation));
    await page.emulateMedia({ colorScheme });
    await app.controls.setFontScale(fontScale);
    await app.waitUntilIdle();
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, name, `${sceneName}.png`),
      scale: size === 'tablet' ? 'css' : 'device',
    });
  }
}
