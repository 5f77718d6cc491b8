import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importFile } from '../../dev/importFile';
import { selectCategories } from '../../src/database/categoryRepository';
import { selectExportedQuotes } from '../../src/database/exportReader';
import { selectWidgetState } from '../../src/database/widgetRepository';
import { THEME_SETTING } from '../../src/services/appearance';
import { deleteQuotes } from '../../src/services/deleteQuotes';
import { findDuplicateQuote } from '../../src/services/readQuotes';
import { readSetting } from '../../src/services/settings';
import expectedQuotes from '../fixtures/released/expectedQuotes.json';
import { expectConsistentDatabase } from '../support/consistency';
import { setUpTemporaryDirectory } from '../support/temporaryDirectory';
import { listQuotes, openTestContext } from '../support/testContext';

/* Released versions of the app wrote these fixtures. Add one for each new version; never rewrite one. */

const [senecaQuote, , , kindleQuote] = expectedQuotes;

const getPath = setUpTemporaryDirectory();

function getFixturePath(fileName) {
  return join(__dirname, '../fixtures/released', fileName);
}

function openDatabaseFixture(fileName) {
  copyFileSync(getFixturePath(fileName), getPath(fileName));
  return openTestContext({ databasePath: getPath(fileName) });
}

async function importFixture(fileName) {
  const context = await openTestContext();
  await importFile(context, readFileSync(getFixturePath(fileName)));
  return context;
}

describe.each([
  ['database-v6.sqlite', openDatabaseFixture],
  ['library-v1.json', importFixture],
])('%s', (fileName, openFixture) => {
  let context;

  beforeEach(async () => {
    context = await openFixture(fileName);
  });

  it('has every quote with all of its fields', async () => {
    expect(await selectExportedQuotes(context.database, 0, 100)).toMatchObject(
      expectedQuotes,
    );
  });

  it('has its categories, the empty one included', async () => {
    expect(await selectCategories(context.database)).toMatchObject([
      { name: 'Stoicism' },
      { name: 'Unused' },
    ]);
  });

  it('has its theme', async () => {
    expect(await readSetting(context.database, THEME_SETTING)).toBe('dark');
  });

  it('has its widget quote', async () => {
    expect(await selectWidgetState(context.database)).toMatchObject({
      mode: 'pinned',
      pinnedQuoteId: senecaQuote.id,
    });
  });

  it('has a search index and counts that match its quotes', () =>
    expectConsistentDatabase(context));

  it('recognizes a duplicate of a stored quote', async () => {
    expect((await findDuplicateQuote(context, senecaQuote)).id).toBe(
      senecaQuote.id,
    );
  });

  it('remembers the highlights that it imported', async () => {
    await deleteQuotes(context, [kindleQuote.id]);
    const { quoteIds } = await importFile(
      context,
      readFileSync(getFixturePath('clippings.txt')),
    );
    expect(quoteIds).toEqual([]);
  });
});

it('imports bundle-v1.json', async () => {
  const { text, author, category, notes, source } = senecaQuote;
  expect(await listQuotes(await importFixture('bundle-v1.json'))).toMatchObject(
    [
      {
        text,
        author,
        category,
        notes,
        source: { ...source, externalRef: null },
      },
    ],
  );
});
