import { defineScene } from './defineScene';

const FULL_QUOTE = {
  text: 'We suffer more often in imagination than in reality.',
  author: 'Seneca',
  category: 'Stoicism',
  source: {
    title: 'Moral Letters to Lucilius',
    detail: 'Letter 13',
    url: 'https://en.wikisource.org/wiki/Moral_letters_to_Lucilius',
  },
  notes:
    'Copied out the night before the interview. Nothing I had rehearsed happened.',
  isFavorite: true,
};

async function openDetail({ page, app }, quote) {
  await app.open();
  const [quoteId] = await app.controls.addQuotes([quote]);
  await app.controls.sendLink(`epigraph://quote/${quoteId}`);
  await page.getByRole('button', { name: 'Edit' }).waitFor();
}

async function requestDeletion(fixtures) {
  await openDetail(fixtures, FULL_QUOTE);
  await fixtures.page.getByRole('button', { name: 'More options' }).click();
  await fixtures.page.getByRole('button', { name: 'Delete' }).click();
  await fixtures.page.getByRole('alertdialog').waitFor();
}

defineScene('detail', ({ page, app }) => openDetail({ page, app }, FULL_QUOTE));

defineScene('detail-text-only', ({ page, app }) =>
  openDetail({ page, app }, { text: 'This too shall pass.' }),
);

defineScene('detail-longest', ({ page, app }) =>
  openDetail(
    { page, app },
    {
      text: 'The present moment is all that anyone has to lose. '.repeat(39),
      author: 'Marcus Aurelius Antoninus Augustus '.repeat(3),
      category: 'Things to remember on a difficult morning before work begins',
    },
  ),
);

defineScene('detail-right-to-left', ({ page, app }) =>
  openDetail(
    { page, app },
    {
      text: 'وخير جليس في الزمان كتاب',
      author: 'المتنبي',
      notes: 'من ديوان المتنبي',
    },
  ),
);

defineScene('detail-menu', async ({ page, app }) => {
  await openDetail({ page, app }, FULL_QUOTE);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('dialog').waitFor();
});

defineScene('detail-delete-confirmation', ({ page, app }) =>
  requestDeletion({ page, app }),
);

defineScene('detail-deleted-link', async ({ page, app }) => {
  await app.open({
    link: 'epigraph://quote/00000000-0000-7000-8000-000000000000',
  });
  await page.getByText('This quote was deleted').waitFor();
});
