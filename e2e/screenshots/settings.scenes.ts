import { defineScene } from './defineScene';

async function openSettings(page, app) {
  await app.open({ library: 'sample' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Optional helpers').waitFor();
}

defineScene('settings', ({ page, app }) => openSettings(page, app));

defineScene('settings-appearance', async ({ page, app }) => {
  await openSettings(page, app);
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await page.getByRole('radio', { name: 'Dark' }).waitFor();
});
