import { parseArgs } from 'node:util';
import type { InlineConfig, PreviewServer, ViteDevServer } from 'vite';
import { z } from 'zod';
import { startFakeServer } from './fakeServer/server';
import { createViteConfig } from './vite/createViteConfig';

/** Preferred, so that a service address that the app has stored stays valid after a restart. */
const FAKE_SERVER_PORT = 8787;

async function serveSources(config: InlineConfig): Promise<ViteDevServer> {
  const { createServer } = await import('vite');
  return (await createServer(config)).listen();
}

/** A bundle never reloads, and starts faster than several hundred modules, so the tests use it. */
async function serveBundle(config: InlineConfig): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  process.env.NODE_ENV = config.mode;
  await build(config);
  return preview(config);
}

async function startPreview(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '5173' },
      bundle: { type: 'string' },
    },
  });
  const bundleMode = z
    .enum(['development', 'production'])
    .optional()
    .parse(values.bundle);
  const fakeServer = await startFakeServer({ port: FAKE_SERVER_PORT }).catch(
    () => startFakeServer({ port: 0 }),
  );
  const config = createViteConfig({
    port: Number(values.port),
    fakeServerUrl: fakeServer.url,
    mode: bundleMode ?? 'development',
  });
  const server = await (bundleMode
    ? serveBundle(config)
    : serveSources(config));
  console.log(`Epigraph preview: ${server.resolvedUrls?.local[0]}`);
  console.log(`Fake services:    ${fakeServer.url}`);
}

startPreview().catch(error => {
  console.error(error);
  process.exit(1);
});
