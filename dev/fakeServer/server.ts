import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { z } from 'zod';
import {
  FAILURE_MODES,
  type FailureMode,
  type LoggedRequest,
} from './protocol';
import {
  createErrorReply,
  createJsonReply,
  sendFailure,
  sendReply,
  setCorsHeaders,
} from './replies';
import { createApiReply, createImageReply, type RouteState } from './routes';

/** The methods act on the default session. protocol.ts controls any session over HTTP. */
export interface FakeServer {
  url: string;
  setFailure(failure: FailureMode | null): void;
  getRequests(): LoggedRequest[];
  close(): Promise<void>;
}

interface Session extends RouteState {
  failure: FailureMode | null;
  requests: LoggedRequest[];
}

const HOST = '127.0.0.1';
const SESSION_PREFIX = /^\/sessions\/[^/]+/;
const failureRequestSchema = z.object({
  failure: z.enum(FAILURE_MODES).nullable(),
});

/** Serves the AI, speech and photo formats on loopback. A `port` of 0 selects a free port. */
export async function startFakeServer({
  port = 0,
}: { port?: number } = {}): Promise<FakeServer> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening');
  const url = `http://${HOST}:${(server.address() as AddressInfo).port}`;
  const sessions = new Map<string, Session>();

  function getSession(prefix: string): Session {
    const session = sessions.get(prefix) ?? createSession(url + prefix);
    sessions.set(prefix, session);
    return session;
  }

  async function handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { pathname, searchParams } = new URL(url + message.url);
    const prefix = SESSION_PREFIX.exec(pathname)?.[0] ?? '';
    const request: LoggedRequest = {
      method: message.method ?? 'GET',
      path: pathname.slice(prefix.length),
      query: Object.fromEntries(searchParams),
      authorization: message.headers.authorization ?? null,
      body: await readText(message),
    };
    routeRequest(request, response, getSession(prefix));
  }

  server.on('request', (message, response) => {
    setCorsHeaders(response);
    handleRequest(message, response).catch(() =>
      sendReply(response, createErrorReply(400, 'invalid_request_error')),
    );
  });

  return {
    url,
    setFailure: failure => {
      getSession('').failure = failure;
    },
    getRequests: () => [...getSession('').requests],
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createSession(baseUrl: string): Session {
  return {
    baseUrl,
    failure: null,
    requests: [],
    explanationCount: 0,
    photoCount: 0,
  };
}

function routeRequest(
  request: LoggedRequest,
  response: ServerResponse,
  session: Session,
): void {
  if (request.method === 'OPTIONS') {
    response.writeHead(204).end();
    return;
  }
  if (request.path === '/control/failure') {
    session.failure = failureRequestSchema.parse(
      JSON.parse(request.body),
    ).failure;
    return sendReply(response, createJsonReply({}));
  }
  if (request.path === '/control/requests') {
    return sendReply(response, createJsonReply(session.requests));
  }

  session.requests.push(request);
  if (request.path === '/images/landscape') {
    return sendReply(response, createImageReply(request));
  }
  if (request.path === '/photographers/profile') {
    return sendReply(response, {
      status: 200,
      contentType: 'text/plain',
      body: 'Photographer profile on the fake photo service.',
    });
  }
  const reply = createApiReply(request, session);
  if (session.failure) {
    return sendFailure(response, session.failure, reply);
  }
  sendReply(response, reply);
}
