import {
  openToday,
  openWidgetSettings,
  pinFirstMatch,
} from '../support/widgetSteps';
import { defineScene } from './defineScene';

const SENECA = {
  text: 'We suffer more often in imagination than in reality.',
  author: 'Seneca',
  source: { title: 'Moral Letters to Lucilius' },
};

const LONGEST_QUOTE = {
  text: 'I went to the woods because I wished to live deliberately, to front only the essential facts of life. '
    .repeat(20)
    .slice(0, 2000),
  author:
    'The Society of Friends of the Ponds and Woodlands of Concord, Massachusetts',
  source: {
    title: 'Walden; or, Life in the Woods, with an Introduction and Notes',
  },
};

const ARABIC_QUOTE = { text: 'وخير جليس في الزمان كتاب', author: 'المتنبي' };

defineScene('today', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([SENECA]);
  await app.controls.loadSampleLibrary();
  await openToday(page);
  await page.getByText('A new quote every day').waitFor();
});

defineScene('today-week', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await app.controls.advanceDays(10);
  await openToday(page);
  await page.getByText('Earlier this week').waitFor();
});

defineScene('today-empty', async ({ page, app }) => {
  await app.open();
  await openToday(page);
  await page.getByText('A quote for each day').waitFor();
});

defineScene('today-single-right-to-left', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([ARABIC_QUOTE]);
  await openToday(page);
  await page.getByText('Add a second quote').waitFor();
});

defineScene('today-longest', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([LONGEST_QUOTE]);
  await app.controls.addQuotes([SENECA]);
  await openToday(page);
  await page.getByRole('button', { name: 'Another one' }).waitFor();
});

defineScene('today-pinned', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await app.controls.advanceDays(2);
  await openWidgetSettings(page);
  await pinFirstMatch(page, 'woods');
  await page.getByRole('button', { name: 'Back' }).click();
  await openToday(page);
  await page.getByText('Your widget keeps this quote').waitFor();
});

defineScene('today-loading', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await app.waitUntilIdle();
  await page.evaluate(async () => {
    const { database } = await window.preview.getContext();
    // An open transaction makes every other query wait.
    database.transaction().execute(() => new Promise(() => {}));
  });
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScene('today-error', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await page.evaluate(async () => {
    const { database } = await window.preview.getContext();
    await database.schema.dropTable('widget_state').execute();
  });
  await openToday(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('widget-settings', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([SENECA]);
  await app.controls.loadSampleLibrary();
  await openWidgetSettings(page);
});

defineScene('widget-settings-empty', async ({ page, app }) => {
  await app.open();
  await openWidgetSettings(page);
});

defineScene('widget-settings-pinned-longest', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([LONGEST_QUOTE]);
  await openWidgetSettings(page);
  await pinFirstMatch(page, 'woods');
});

defineScene('widget-picker', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await openWidgetSettings(page);
  await pinFirstMatch(page, 'woods');
  await page.getByRole('button', { name: /^Change the quote/ }).click();
  await page.getByRole('radio', { name: /woods/, checked: true }).waitFor();
});

defineScene('widget-picker-no-matches', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await openWidgetSettings(page);
  await page.getByRole('radio', { name: /^Pinned quote/ }).click();
  await app.waitUntilIdle();
  await page.getByRole('searchbox', { name: 'Search your quotes' }).fill('zzz');
  await page.getByText('No matches').waitFor();
});
