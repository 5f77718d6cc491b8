import { sql } from 'kysely';
import { importFile } from '../../dev/importFile';
import { getErrorMessage } from '../../src/utils/errors';
import { expectConsistentDatabase } from '../support/consistency';
import { addQuote, listTexts, openTestContext } from '../support/testContext';

const LONG_QUOTE = {
  text: 'Begin at once. '.repeat(130),
  notes: 'A long note. '.repeat(380),
};
const IMPORTED_LINES = Array.from(
  { length: 500 },
  (_, index) => `Seneca||Imported ${index}`,
).join('\n');

describe.each([
  ['a save', context => addQuote(context, LONG_QUOTE)],
  ['an import', context => importFile(context, IMPORTED_LINES)],
])('%s on a full disk', (_name, write) => {
  let context;
  let error;

  beforeEach(async () => {
    context = await openTestContext();
    await addQuote(context, { text: 'Stored earlier' });
    // SQLite raises a lower limit to the current size, and reports growth past it as a full disk.
    await sql`PRAGMA max_page_count = 1`.execute(context.database);
    error = await write(context).catch(rejection => rejection);
  });

  it('says that the phone is out of storage', () => {
    expect(getErrorMessage(error)).toBe(
      'Your phone is out of storage. Free some space and try again.',
    );
  });

  it('leaves the library as it was', async () => {
    expect(await listTexts(context)).toEqual(['Stored earlier']);
    await expectConsistentDatabase(context);
  });

  it('succeeds once there is space', async () => {
    await sql`PRAGMA max_page_count = 100000`.execute(context.database);
    await write(context);
    expect((await listTexts(context)).length).toBeGreaterThan(1);
  });
});
