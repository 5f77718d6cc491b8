import type { Page } from '@playwright/test';
import { pressButton } from '../support/editorSteps';
import { openQuoteDetail, openSettingsPage } from '../support/serviceSteps';
import { defineScene } from './defineScene';

async function generateExplanation(page: Page): Promise<void> {
  await pressButton(page, 'Explain');
  await page.getByText('AI can be wrong').waitFor();
}

defineScene('explain-missing-key', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await pressButton(page, 'Explain');
  await page.getByText('Add an AI key').waitFor();
});

defineScene('explain-loading', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await app.controls.setServiceFailure('timeout');
  await pressButton(page, 'Explain');
  await page.getByText('Writing an explanation').waitFor();
});

defineScene('explain', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await generateExplanation(page);
});

defineScene('explain-outdated', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await generateExplanation(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit');
  await page
    .getByRole('textbox', { name: 'Quote', exact: true })
    .fill('There are more things likely to frighten us than to crush us.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Explain');
  await page.getByText('Outdated').waitFor();
});

defineScene('explain-offline', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await app.controls.setOffline(true);
  await pressButton(page, 'Explain');
  await page.getByText("You're offline").waitFor();
});

defineScene('explain-key-rejected', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await generateExplanation(page);
  await app.controls.setServiceFailure('unauthorized');
  await app.waitUntilIdle();
  await pressButton(page, 'Regenerate');
  await page.getByText('Key rejected —').waitFor();
});

defineScene('explain-longest-right-to-left', async ({ page, app }) => {
  const content = 'يفرق الكاتب بين ما يحدث لنا والقصة التي نرويها عنه. '.repeat(
    30,
  );
  await page.route('**/chat/completions', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { choices: [{ message: { content } }] },
    });
  });
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await generateExplanation(page);
});

defineScene('listen-missing-key', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await pressButton(page, 'Listen');
  await page.getByText('Add a speech key').waitFor();
});

defineScene('listen-loading', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await app.controls.setServiceFailure('timeout');
  await pressButton(page, 'Listen');
  await page.getByText('Preparing the audio').waitFor();
});

defineScene('listen', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await pressButton(page, 'Listen');
  await page.getByText(/^0:0[1-3]$/).waitFor();
  await pressButton(page, 'Pause');
});

defineScene('listen-offline', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await app.controls.setOffline(true);
  await pressButton(page, 'Listen');
  await page.getByText("You're offline").waitFor();
});

defineScene('listen-key-rejected', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await app.controls.setServiceFailure('unauthorized');
  await pressButton(page, 'Listen');
  await page.getByText('Key rejected —').waitFor();
});

defineScene('service-settings-empty', async ({ page, app }) => {
  await app.open();
  await openSettingsPage(page, 'AI explanations');
  await page.getByLabel('Server address').waitFor();
});

defineScene('service-settings-invalid', async ({ page, app }) => {
  await app.open();
  await openSettingsPage(page, 'AI explanations');
  await page.getByLabel('Server address').fill('http://ai.example.com/v1');
  await pressButton(page, 'Save');
  await page.getByText('Use https://').waitFor();
});

defineScene('service-settings-speech', async ({ page, app }) => {
  await app.open();
  await app.controls.installTestKeys();
  await openSettingsPage(page, 'Read aloud');
  await pressButton(page, 'Test');
  await page.getByText('The server answered').waitFor();
});

defineScene('service-settings-audio-cache', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys();
  await pressButton(page, 'Listen');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Back');
  await openSettingsPage(page, 'Read aloud');
  await page.getByText('plays offline').waitFor();
  await page.getByText('What’s sent').scrollIntoViewIfNeeded();
});

defineScene('service-settings-test-failed', async ({ page, app }) => {
  await app.open();
  await app.controls.installTestKeys();
  await app.controls.setServiceFailure('htmlPage');
  await openSettingsPage(page, 'Photos');
  await pressButton(page, 'Test');
  await page.getByText('The server sent a web page').waitFor();
});

defineScene('service-settings-sample-failed', async ({ page, app }) => {
  await app.open();
  await app.controls.installTestKeys();
  await app.controls.setServiceFailure('rateLimited');
  await openSettingsPage(page, 'Read aloud');
  await pressButton(page, 'Play a sample');
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
});

defineScene('service-settings-remove-key', async ({ page, app }) => {
  await app.open();
  await app.controls.installTestKeys();
  await openSettingsPage(page, 'Photos');
  await pressButton(page, 'Remove key');
  await page.getByText('Remove this key?').waitFor();
});

defineScene('service-settings-models', async ({ page, app }) => {
  await app.open();
  await app.controls.installTestKeys();
  await openSettingsPage(page, 'AI explanations');
  await pressButton(page, 'Choose a model');
  await page.getByRole('radio', { checked: true }).waitFor();
});

defineScene('service-settings-models-failed', async ({ page, app }) => {
  await app.open();
  await app.controls.installTestKeys();
  await app.controls.setServiceFailure('notFound');
  await openSettingsPage(page, 'AI explanations');
  await pressButton(page, 'Choose a model');
  await page.getByText('type the name instead').waitFor();
});

defineScene('privacy', async ({ page, app }) => {
  await app.open();
  await app.controls.installTestKeys(['ai']);
  await openSettingsPage(page, 'Privacy');
  await page.getByText('Goes to').waitFor();
});

defineScene('privacy-backup', async ({ page, app }) => {
  await app.open();
  await openSettingsPage(page, 'Privacy');
  await page
    .getByRole('button', { name: 'Export library' })
    .scrollIntoViewIfNeeded();
});
