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
const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

export interface PreviewServerOptions {
  port: number;
  fakeServerUrl: string;
  /** When false, a file change never reloads the page. */
  isWatching: boolean;
}

export function createViteConfig({
  port,
  fakeServerUrl,
  isWatching,
}: PreviewServerOptions): InlineConfig {
  return {
    configFile: false,
    root: DEV_DIRECTORY,
    // One cache a port, so that servers that run at the same time do not share files.
    cacheDir: path.join(CACHE_DIRECTORY, String(port)),
    clearScreen: false,
    logLevel: 'warn',
    plugins: [createAppWorkletsPlugin()],
    define: {
      ...GLOBALS,
      'process.env': '{}',
      'import.meta.env.FAKE_SERVER_URL': JSON.stringify(fakeServerUrl),
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    worker: { format: 'es' },
    optimizeDeps: {
      // Vite scans for imports only without a cache. A package that it finds later, in a lazy
      // screen, reloads the page.
      force: true,
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        plugins: [
          createPackageWorkletsPlugin(path.join(CACHE_DIRECTORY, 'worklets')),
        ],
        moduleTypes: { '.js': 'jsx' },
        resolve: { extensions: EXTENSIONS },
        transform: { define: GLOBALS, jsx: { runtime: 'automatic' } },
      },
    },
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      fs: { allow: [PROJECT_DIRECTORY] },
      forwardConsole: false,
      ...(isWatching ? {} : { watch: null, hmr: false }),
    },
  };
}
