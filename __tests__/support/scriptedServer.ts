import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setCorsHeaders } from '../../dev/fakeServer/replies';
import type { ServiceConnection } from '../../src/api/request';

interface ScriptedReply {
  status?: number;
  headers?: Record<string, string>;
  /** Bytes and strings are sent as they are, and any other value as JSON. */
  body?: unknown;
}

export interface ScriptedServer {
  url: string;
  requests: IncomingMessage[];
  setReply(reply: ScriptedReply): void;
  close(): Promise<void>;
}

/** Starts a loopback server that answers every request with the reply last set. */
export async function startScriptedServer(): Promise<ScriptedServer> {
  const requests: IncomingMessage[] = [];
  let currentReply: ScriptedReply = {};
  const server = createServer((request, response) => {
    setCorsHeaders(response);
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    const { status = 200, headers, body = {} } = currentReply;
    const isRawBody = typeof body === 'string' || body instanceof Uint8Array;
    requests.push(request);
    response.writeHead(status, headers);
    response.end(isRawBody ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setReply: reply => {
      currentReply = reply;
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function createOnlineConnection(
  address: string,
  key: string,
): ServiceConnection {
  return { address, key, networkMonitor: { isOffline: async () => false } };
}
