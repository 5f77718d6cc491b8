import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../dev/fakes/createFakeDependencies';
import { configureFakeServices } from '../../dev/fakeServer/configureServices';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import {
  openServiceContext,
  type ServiceContext,
} from '../../src/services/context';
import { getQuote } from '../../src/services/readQuotes';
import { saveQuote } from '../../src/services/saveQuote';
import type { Quote } from '../../src/types/quote';

export interface RemoteFixture {
  context: FakeDependencies & ServiceContext;
  server: FakeServer;
  quote: Quote;
}

/** Returns a library of one quote, with all three services set up. The caller closes `server`. */
export async function createRemoteFixture(): Promise<RemoteFixture> {
  const server = await startFakeServer();
  const context = await openServiceContext(createFakeDependencies());
  await configureFakeServices(context, server.url);
  const quoteId = await saveQuote(context, {
    text: 'We suffer more often in imagination than in reality.',
    author: 'Seneca',
    category: 'Stoicism',
    source: null,
    notes: 'Copied out the night before the interview.',
    isFavorite: false,
    isPinned: false,
  });
  const quote = await getQuote(context, quoteId);
  if (!quote) {
    throw new Error(`getQuote returned null for quoteId ${quoteId}`);
  }
  return { context, server, quote };
}
