import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createClippings,
  createNumberedClippings,
  UNCREDITED_LIST,
} from '../support/importFiles';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'epigraph-inspect-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runInspector(...parameters) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/inspectImport.ts', ...parameters],
    { encoding: 'utf8' },
  );
}

function inspectContent(content, ...queries) {
  const filePath = join(directory, 'input');
  writeFileSync(filePath, content);
  return runInspector(filePath, ...queries);
}

test('prints the quotes, the skipped records and the matches', () => {
  const { stdout } = inspectContent(createClippings(['One.', '']), 'ONE', 'no');

  expect(JSON.parse(stdout)).toEqual({
    format: 'kindle',
    quotes: [
      {
        text: 'One.',
        author: 'Henry David Thoreau',
        category: null,
        notes: null,
        isFavorite: false,
        source: {
          type: 'book',
          title: 'Walden',
          detail: 'Page 7, location 100-102',
          url: null,
        },
      },
    ],
    skipped: [{ recordNumber: 2, reason: 'The highlight is empty.' }],
    matches: { ONE: ['One.'], no: [] },
  });
});

test('output larger than a pipe buffer is complete and in file order', () => {
  const { stdout } = inspectContent(createNumberedClippings(2000));

  expect(JSON.parse(stdout).quotes[1999].text).toBe('Highlight 2000.');
});

test('a refusal goes to stderr with exit code 1', () => {
  expect(inspectContent(UNCREDITED_LIST)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining("This file isn't a quote bundle."),
  });
});

test('a missing file is named', () => {
  expect(runInspector('missing.txt')).toMatchObject({
    status: 1,
    stderr: 'File not found: missing.txt\n',
  });
});
