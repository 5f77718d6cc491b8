import { deviceDirectory, nativeModules } from './nativeModules';
import { existsSync, utimesSync } from 'node:fs';
import { fileStore } from '../../src/platform/native/fileStore';
import { secureStore } from '../../src/platform/native/secureStore';
import { sqlDriver } from '../../src/platform/native/sqlDriver';

const keychain = nativeModules.RNKeychainManager;

describe('sqlDriver', () => {
  test('returns RETURNING rows', async () => {
    const connection = await sqlDriver.open();
    await connection.execute(
      'create table note (id integer primary key, body text)',
      [],
    );

    const rows = await connection.execute(
      'insert into note (body) values (?) returning *',
      ['first'],
    );
    await connection.close();

    expect(rows).toEqual([{ id: 1, body: 'first' }]);
  });

  test('stores a timestamp as an integer in a STRICT table', async () => {
    const timestamp = Date.UTC(2027, 0, 1);
    const connection = await sqlDriver.open();
    await connection.execute('create table event (at integer) strict', []);

    const rows = await connection.execute(
      'insert into event values (?) returning at, typeof(at) as type',
      [timestamp],
    );
    await connection.close();

    expect(rows).toEqual([{ at: timestamp, type: 'integer' }]);
  });

  test('stores the database in the directory that is excluded from backup', async () => {
    await (await sqlDriver.open()).close();

    expect(
      existsSync(
        `${deviceDirectory}/Library/Epigraph/database/epigraph.sqlite`,
      ),
    ).toBe(true);
  });
});

describe('fileStore', () => {
  test('round-trips every byte value', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

    await fileStore.writeBytes('audio/clip.mp3', bytes);

    expect([...(await fileStore.readBytes('audio/clip.mp3'))]).toEqual([
      ...bytes,
    ]);
  });

  test('writes and appends text as UTF-8 in a new directory', async () => {
    await fileStore.writeText('temporary/export/quotes.txt', 'é 知');
    await fileStore.appendText('temporary/export/quotes.txt', ' 😀');

    const bytes = await fileStore.readBytes('temporary/export/quotes.txt');
    expect(Buffer.from(bytes).toString()).toBe('é 知 😀');
  });

  test('replaces an unpaired surrogate', async () => {
    await fileStore.writeText('temporary/surrogate.txt', 'a\ud83d');

    const bytes = await fileStore.readBytes('temporary/surrogate.txt');
    expect(Buffer.from(bytes).toString()).toBe('a\ufffd');
  });

  test('reports the size, and the modification time in milliseconds', async () => {
    await fileStore.writeText('audio/dated.mp3', 'abc');
    utimesSync(
      `${deviceDirectory}/Library/Epigraph/audio/dated.mp3`,
      1700,
      1700,
    );

    expect(await fileStore.getFileInfo('audio/dated.mp3')).toEqual({
      path: 'audio/dated.mp3',
      byteCount: 3,
      modifiedAt: 1_700_000,
    });
  });

  test('returns null for a missing file', async () => {
    expect(await fileStore.getFileInfo('audio/missing.mp3')).toBeNull();
  });

  test('lists the files of a directory without its subdirectories', async () => {
    await fileStore.writeText('photos/top.jpg', 'a');
    await fileStore.writeText('photos/nested/inner.jpg', 'b');

    const files = await fileStore.listFiles('photos');

    expect(files.map(file => file.path)).toEqual(['photos/top.jpg']);
  });

  test('lists no files for a missing directory', async () => {
    expect(await fileStore.listFiles('incoming')).toEqual([]);
  });

  test('ignores the removal of a missing file', async () => {
    await expect(
      fileStore.removeFile('audio/missing.mp3'),
    ).resolves.toBeUndefined();
  });

  test('resolves incoming files in the directory of the share queue', async () => {
    expect(await fileStore.getFileUri('incoming/1')).toBe(
      `file://${deviceDirectory}/AppGroup/incoming/1`,
    );
  });

  test('percent-encodes a file URI', async () => {
    expect(await fileStore.getFileUri('temporary/My quotes.json')).toBe(
      `file://${deviceDirectory}/Caches/temporary/My%20quotes.json`,
    );
  });
});

describe('secureStore', () => {
  test('stores a secret under its own service, on this device only', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce({
      service: 'app.epigraph.ai',
    });

    await secureStore.setSecret('ai', 'secret');

    expect(keychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
      expect.objectContaining({
        service: 'app.epigraph.ai',
        accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      }),
      'ai',
      'secret',
    );
  });

  test('rejects when the keystore stores nothing', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(secureStore.setSecret('ai', 'secret')).rejects.toThrow(
      'did not store',
    );
  });

  test('returns the stored secret', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValueOnce({
      username: 'ai',
      password: 'secret',
    });

    expect(await secureStore.getSecret('ai')).toBe('secret');
  });

  test('returns null for a missing secret', async () => {
    expect(await secureStore.getSecret('speech')).toBeNull();
  });
});
