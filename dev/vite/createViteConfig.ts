import path from 'node:path';
import type { InlineConfig } from 'vite';
import {
  createAppWorkletsPlugin,
  createPackageWorkletsPlugin,
} from './workletsPlugin';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const PROJECT_DIRECTORY = path.dirname(DEV_DIRECTORY);
const CACHE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/vite',
);

/** Libraries ship their browser code as `.web.*` files. The app has none. */
const EXTENSIONS = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

export interface PreviewServerOptions {
  port: number;
  fakeServerUrl: string;
  /** `production` leaves out React's checks and warnings, as a release does. */
  mode: 'development' | 'production';
}

export function createViteConfig({
  port,
  fakeServerUrl,
  mode,
}: PreviewServerOptions): InlineConfig {
  // One directory a port, so that servers that run at the same time do not share files.
  const cacheDirectory = path.join(CACHE_DIRECTORY, String(port));
  const globals = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const address = { host: '127.0.0.1', port, strictPort: true };
  const packageOptions = {
    plugins: [
      createPackageWorkletsPlugin(path.join(CACHE_DIRECTORY, 'worklets')),
    ],
    moduleTypes: { '.js': 'jsx' },
  } satisfies NonNullable<InlineConfig['build']>['rolldownOptions'];
  return {
    configFile: false,
    root: DEV_DIRECTORY,
    mode,
    cacheDir: cacheDirectory,
    clearScreen: false,
    logLevel: 'warn',
    plugins: [createAppWorkletsPlugin()],
    define: {
      ...globals,
      'process.env': '{}',
      'process.env.NODE_ENV': JSON.stringify(mode),
      'import.meta.env.FAKE_SERVER_URL': JSON.stringify(fakeServerUrl),
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    worker: { format: 'es' },
    optimizeDeps: {
      // Vite scans for imports only without a cache. A package that it finds later reloads the page.
      force: true,
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        ...packageOptions,
        resolve: { extensions: EXTENSIONS },
        transform: { define: globals, jsx: { runtime: 'automatic' } },
      },
    },
    build: {
      outDir: path.join(cacheDirectory, 'bundle'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // Libraries carry 'use client' directives, which matter only to a server renderer.
      rolldownOptions: {
        ...packageOptions,
        checks: { moduleLevelDirective: false },
      },
    },
    server: {
      ...address,
      fs: { allow: [PROJECT_DIRECTORY] },
      forwardConsole: false,
    },
    preview: address,
  };
}
