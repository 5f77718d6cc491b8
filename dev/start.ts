import { parseArgs } from 'node:util';
import { startFakeServer } from './fakeServer/server';
import { createViteConfig } from './vite/createViteConfig';

/** Preferred, so that a service address that the app has stored stays valid after a restart. */
const FAKE_SERVER_PORT = 8787;

async function startPreview(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '5173' },
      'no-watch': { type: 'boolean', default: false },
    },
  });
  const fakeServer = await startFakeServer({ port: FAKE_SERVER_PORT }).catch(
    () => startFakeServer({ port: 0 }),
  );
  const { createServer } = await import('vite');
  const server = await createServer(
    createViteConfig({
      port: Number(values.port),
      fakeServerUrl: fakeServer.url,
      isWatching: !values['no-watch'],
    }),
  );
  await server.listen();
  console.log(`Epigraph preview: ${server.resolvedUrls?.local[0]}`);
  console.log(`Fake services:    ${fakeServer.url}`);
}

startPreview().catch(error => {
  console.error(error);
  process.exit(1);
});
