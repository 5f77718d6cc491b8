/*
 * A child process for the kill tests: `killedWriter DATABASE_PATH saves|import STATEMENT_COUNT`.
 * It prints the text of each confirmed save, and sends itself SIGKILL before statement number
 * STATEMENT_COUNT. With a count of 0 it runs to the end and prints the number of statements.
 */
import { writeSync } from 'node:fs';
import { sql } from 'kysely';
import { importFile } from '../../dev/importFile';
import { addQuote, openTestContext } from './testContext';

const IMPORTED_QUOTE_COUNT = 3000;

const WORKLOADS = {
  async saves(context) {
    for (let index = 0; index < 10; index += 1) {
      await addQuote(context, {
        text: `Saved ${index}`,
        author: `Author ${index % 3}`,
        category: `Category ${index}`,
      });
      writeSync(1, `Saved ${index}\n`);
    }
  },
  async import(context) {
    const lines = Array.from(
      { length: IMPORTED_QUOTE_COUNT },
      (_, index) => `Author ${index % 50}||Imported ${index}`,
    );
    await importFile(context, lines.join('\n'));
  },
};

async function runWorkload([databasePath, workloadName, fatalStatementNumber]) {
  const context = await openTestContext({ databasePath });
  // A small cache makes SQLite write pages of the open transaction to the file.
  await sql`PRAGMA cache_size = 10`.execute(context.database);
  let statementCount = 0;
  context.sqlDriver.onExecute = () => {
    statementCount += 1;
    if (statementCount === Number(fatalStatementNumber)) {
      process.kill(process.pid, 'SIGKILL');
    }
  };
  await WORKLOADS[workloadName](context);
  writeSync(2, String(statementCount));
}

runWorkload(process.argv.slice(2));
