import { readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { openServiceContext } from '../../src/services/context';
import { setUpTemporaryDirectory } from '../support/temporaryDirectory';
import { addQuote, listTexts, openTestContext } from '../support/testContext';

const getPath = setUpTemporaryDirectory();

it('keeps quotes across launches', async () => {
  const databasePath = getPath('library.sqlite');
  const context = await openTestContext({ databasePath });
  await addQuote(context, { text: 'Begin' });
  await context.database.destroy();
  expect(await listTexts(await openTestContext({ databasePath }))).toEqual([
    'Begin',
  ]);
});

it('refuses a database of a newer version and leaves it unchanged', async () => {
  const databasePath = getPath('library.sqlite');
  new Database(databasePath).exec('PRAGMA user_version = 999').close();
  const expectedBytes = readFileSync(databasePath);
  await expect(openTestContext({ databasePath })).rejects.toThrow(
    'newer version of Epigraph',
  );
  expect(readFileSync(databasePath)).toEqual(expectedBytes);
});

it('leaves a file that is not a database unchanged', async () => {
  const databasePath = getPath('library.sqlite');
  const content = 'not a database '.repeat(100);
  writeFileSync(databasePath, content);
  await expect(openTestContext({ databasePath })).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});

it('resumes after a migration that failed halfway', async () => {
  const dependencies = createFakeDependencies();
  dependencies.sqlDriver.onExecute = sql => {
    if (sql.includes('CREATE TRIGGER')) {
      throw new Error('disk I/O error');
    }
  };
  await expect(openServiceContext(dependencies)).rejects.toThrow(
    'disk I/O error',
  );
  dependencies.sqlDriver.onExecute = null;
  const context = await openServiceContext(dependencies);
  await addQuote(context, { text: 'Begin' });
  expect(await listTexts(context)).toEqual(['Begin']);
});
