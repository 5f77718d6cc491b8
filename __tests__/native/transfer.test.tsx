import {
  createNativeError,
  deviceDirectory,
  nativeModules,
  writeDeviceFile,
} from './nativeModules';
import { pathToFileURL } from 'node:url';
import { documentPicker } from '../../src/platform/native/documentPicker';
import { fileStore } from '../../src/platform/native/fileStore';
import { incomingShareQueue } from '../../src/platform/native/incomingShareQueue';
import { shareService } from '../../src/platform/native/shareService';

const { NativeShareQueue, RNDocumentPicker, RNShare } = nativeModules;
const outgoingFile = {
  path: 'temporary/quote.json',
  mimeType: 'application/json',
} as const;
const outgoingUri = `file://${deviceDirectory}/Caches/temporary/quote.json`;

function pickClippings() {
  RNDocumentPicker.pick.mockResolvedValueOnce([
    { uri: 'content://documents/1', name: 'My Clippings.txt', size: 5 },
  ]);
  return documentPicker.pickDocument();
}

describe('documentPicker', () => {
  test('returns the name and size of the picked document', async () => {
    expect(await pickClippings()).toMatchObject({
      fileName: 'My Clippings.txt',
      byteCount: 5,
    });
  });

  test('returns null when the user cancels', async () => {
    RNDocumentPicker.pick.mockRejectedValueOnce(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    RNDocumentPicker.pick.mockRejectedValueOnce(
      createNativeError('NULL_PRESENTER'),
    );

    await expect(documentPicker.pickDocument()).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });

  test('copies from a percent-encoded URI over an existing file', async () => {
    const localUri = pathToFileURL(writeDeviceFile('local copy', 'hello')).href;
    RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri },
    ]);
    await fileStore.writeText('temporary/import', 'previous');

    await (await pickClippings()).copyTo('temporary/import');

    expect(
      Buffer.from(await fileStore.readBytes('temporary/import')).toString(),
    ).toBe('hello');
  });

  test('rejects when the copy resolves with an error status', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'ENOSPC' },
    ]);
    const document = await pickClippings();

    await expect(document.copyTo('temporary/import')).rejects.toThrow('ENOSPC');
  });

  test('saves a copy of the file under its name', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValueOnce([{ error: null }]);

    expect(await documentPicker.saveDocument(outgoingFile)).toBe('completed');
    expect(RNDocumentPicker.writeDocuments).toHaveBeenLastCalledWith({
      sourceUris: [outgoingUri],
      fileName: 'quote.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('reports a cancelled save', async () => {
    RNDocumentPicker.writeDocuments.mockRejectedValueOnce(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await documentPicker.saveDocument(outgoingFile)).toBe('cancelled');
  });

  test('rejects when the save resolves with an error', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValueOnce([
      { error: 'ENOSPC' },
    ]);

    await expect(documentPicker.saveDocument(outgoingFile)).rejects.toThrow(
      'ENOSPC',
    );
  });
});

describe('shareService', () => {
  test('shares a file URI with its type and message', async () => {
    RNShare.open.mockResolvedValueOnce({ success: true });

    expect(await shareService.shareFile(outgoingFile, 'A quote')).toBe(
      'completed',
    );
    expect(RNShare.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        urls: [outgoingUri],
        type: 'application/json',
        message: 'A quote',
      }),
    );
  });

  test('reports a dismissed sheet as cancelled', async () => {
    RNShare.open.mockResolvedValueOnce({ success: false });

    expect(await shareService.shareText('A quote')).toBe('cancelled');
  });
});

describe('incomingShareQueue', () => {
  test.each([
    [
      'text',
      { id: '1', text: 'A quote' },
      { id: '1', kind: 'text', text: 'A quote' },
    ],
    [
      'a copied file',
      { id: '2', fileName: 'a.json', byteCount: 9, isCopied: true },
      {
        id: '2',
        kind: 'file',
        fileName: 'a.json',
        byteCount: 9,
        path: 'incoming/2',
      },
    ],
    [
      'an unreadable file',
      { id: '3', fileName: 'a.json', isCopied: false },
      {
        id: '3',
        kind: 'file',
        fileName: 'a.json',
        byteCount: null,
        path: null,
      },
    ],
  ])('maps the entry for %s', async (_description, entry, expectedShare) => {
    NativeShareQueue.listEntries.mockResolvedValueOnce([entry]);

    expect(await incomingShareQueue.listShares()).toEqual([expectedShare]);
  });
});
