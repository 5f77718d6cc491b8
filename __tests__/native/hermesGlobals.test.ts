// Node has globals that Hermes lacks, and Jest resolves the Node builds of packages. This runs their
// React Native builds in a V8 context without those globals. It does not run Hermes itself.
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import vm from 'node:vm';
import { build, type Plugin } from 'esbuild';
import { createNodeSqlDriver } from '../../dev/fakes/nodeSqlDriver';

const ENTRY_SOURCE = `
  import 'react-native-get-random-values';
  import 'react-native-url-polyfill/auto';
  export { default as axios } from 'axios';
  export { sql } from 'kysely';
  export { parseServerAddress } from './src/api/serverAddress';
  export { openDatabase } from './src/database/openDatabase';
  export { convertHtmlToText } from './src/formats/markup';
  export { parseImportFile } from './src/formats/parseImportFile';
  export { createUuid } from './src/utils/uuid';
  export { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
`;

const REACT_NATIVE_SOURCE = `
  export const NativeModules = {};
  export const Platform = { OS: 'android' };
  export const TurboModuleRegistry = { getEnforcing: () => randomValuesModule };
`;

const RUNTIME_SETUP_SOURCE = `
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  delete globalThis.WebAssembly;
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;
  delete Intl.Segmenter;
`;

const reactNativePlugin: Plugin = {
  name: 'react-native',
  setup(builder) {
    builder.onResolve({ filter: /^react-native$/ }, () => ({
      path: 'react-native',
      namespace: 'mock',
    }));
    builder.onLoad({ filter: /.*/, namespace: 'mock' }, () => ({
      contents: REACT_NATIVE_SOURCE,
    }));
  },
};

const context = vm.createContext({
  __DEV__: false,
  atob,
  btoa,
  clearTimeout,
  HermesInternal: {},
  navigator: { product: 'ReactNative' },
  randomValuesModule: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RN$Bridgeless: true,
  setTimeout,
  TextEncoder,
  XMLHttpRequest: class {},
});

let modules;

beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: {
      contents: ENTRY_SOURCE,
      resolveDir: path.resolve(__dirname, '../..'),
    },
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'modules',
    // These three options follow the defaults of @react-native/metro-config.
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    plugins: [reactNativePlugin],
  });
  vm.runInContext(RUNTIME_SETUP_SOURCE + outputFiles[0].text, context);
  modules = context.modules;
});

/** The bytes must be an instance of the context's own `Uint8Array`. */
function parseText(text: string) {
  const base64 = Buffer.from(text).toString('base64');
  return modules.parseImportFile(modules.fromBase64(base64));
}

test('creates a UUID from the native random source', () => {
  expect(modules.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-7/);
});

test('normalizes a server address with the URL polyfill', () => {
  expect(modules.parseServerAddress('192.168.1.5:11434/v1/models')).toEqual({
    isValid: true,
    address: 'http://192.168.1.5:11434/v1',
  });
});

test('axios selects its XMLHttpRequest adapter', () => {
  const { axios } = modules;

  expect(axios.getAdapter(axios.defaults.adapter).adapterName).toBe('xhr');
});

test('round-trips bytes through base64 without Buffer', () => {
  expect(modules.toBase64(modules.fromBase64('AP+A'))).toBe('AP+A');
});

test('decodes HTML entities', () => {
  expect(modules.convertHtmlToText('caf&eacute;')).toBe('café');
});

test.each([
  ['a bundle', '{"version":1,"quote":{"text":"知者不言 😀"}}'],
  ['a CSV file', 'text,author\n知者不言 😀,Laozi\n'],
])('parses %s without TextDecoder', async (_description, text) => {
  expect(await parseText(text)).toMatchObject({
    records: [{ input: { text: '知者不言 😀' } }],
  });
});

test('migrates and queries the database', async () => {
  const database = await modules.openDatabase(createNodeSqlDriver());

  const { rows } = await modules.sql
    .raw('SELECT quote_count FROM library_counter')
    .execute(database);

  expect(rows).toEqual([{ quote_count: 0 }]);
});
