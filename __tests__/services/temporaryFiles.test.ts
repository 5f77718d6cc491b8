import {
  createTemporaryPath,
  removeExpiredTemporaryFiles,
} from '../../src/services/temporaryFiles';
import { openTestContext } from '../support/testContext';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

describe('createTemporaryPath', () => {
  test.each([
    ['Marcus Aurelius', 'temporary/Marcus-Aurelius.png'],
    ['AC/DC: #1, 100%?', 'temporary/AC-DC-1-100.png'],
    ['老子', 'temporary/老子.png'],
    ['🌊 ...', 'temporary/Epigraph.png'],
  ])('converts the name %s to %s', async (name, expectedPath) => {
    expect(await createTemporaryPath(context, name, 'png')).toBe(expectedPath);
  });

  test('keeps a long name within the file system limit', async () => {
    const path = await createTemporaryPath(context, '𠀀'.repeat(300), 'json');

    expect(Buffer.byteLength(path)).toBeLessThan(255);
  });

  test('does not reuse the path of an existing file', async () => {
    await context.fileStore.writeText('temporary/Seneca.png', '');

    expect(await createTemporaryPath(context, 'Seneca', 'png')).toBe(
      'temporary/Seneca-2.png',
    );
  });
});

describe('removeExpiredTemporaryFiles', () => {
  test('removes only files older than a day', async () => {
    await context.fileStore.writeText('temporary/old.png', '');
    context.clock.advanceMilliseconds(1);
    await context.fileStore.writeText('temporary/recent.png', '');
    context.clock.advanceDays(1);

    await removeExpiredTemporaryFiles(context);

    expect(context.fileStore.listPaths()).toEqual(['temporary/recent.png']);
  });

  test('keeps the files of other directories', async () => {
    await context.fileStore.writeText('incoming/bundle.json', '');
    context.clock.advanceDays(30);

    await removeExpiredTemporaryFiles(context);

    expect(context.fileStore.listPaths()).toEqual(['incoming/bundle.json']);
  });
});
