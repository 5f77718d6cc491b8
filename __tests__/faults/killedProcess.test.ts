import { spawnSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import { expectConsistentDatabase } from '../support/consistency';
import { setUpTemporaryDirectory } from '../support/temporaryDirectory';
import { listTexts, openTestContext } from '../support/testContext';

const WRITER_PATH = 'node_modules/.cache/tests/killedWriter.cjs';
const KILL_FRACTIONS = [0.1, 0.25, 0.4, 0.55, 0.7, 0.85, 1];

const getPath = setUpTemporaryDirectory();

beforeAll(() => {
  buildSync({
    entryPoints: ['__tests__/support/killedWriter.ts'],
    outfile: WRITER_PATH,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
});

function runWriter(databasePath, workloadName, statementNumber) {
  return spawnSync(
    process.execPath,
    [WRITER_PATH, databasePath, workloadName, String(statementNumber)],
    { encoding: 'utf8' },
  );
}

/** Kills the workload at several points, and passes the stored and the confirmed texts to `checkTexts`. */
async function killAtEachFraction(workloadName, checkTexts) {
  const statementCount = Number(
    runWriter(getPath('complete.sqlite'), workloadName, 0).stderr,
  );
  for (const fraction of KILL_FRACTIONS) {
    const databasePath = getPath(`${fraction}.sqlite`);
    const { signal, stdout } = runWriter(
      databasePath,
      workloadName,
      Math.ceil(statementCount * fraction),
    );
    expect(signal).toBe('SIGKILL');
    const context = await openTestContext({ databasePath });
    await expectConsistentDatabase(context);
    checkTexts(await listTexts(context), stdout.split('\n').filter(Boolean));
    await context.database.destroy();
  }
}

it('keeps every confirmed save when the process is killed', async () => {
  await killAtEachFraction('saves', (storedTexts, confirmedTexts) => {
    expect(storedTexts).toEqual(expect.arrayContaining(confirmedTexts));
  });
});

it('keeps all of an import or none when the process is killed', async () => {
  const storedCounts = new Set();
  await killAtEachFraction('import', storedTexts =>
    storedCounts.add(storedTexts.length),
  );
  expect(storedCounts).toEqual(new Set([0, 3000]));
});
