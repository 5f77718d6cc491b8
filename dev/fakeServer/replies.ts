import type { ServerResponse } from 'node:http';
import type { FailureMode } from './protocol';

export interface Reply {
  status: number;
  contentType: string;
  body: string | Buffer;
}

export function createJsonReply(value: unknown, status = 200): Reply {
  return {
    status,
    contentType: 'application/json',
    body: JSON.stringify(value),
  };
}

export function createErrorReply(status: number, type: string): Reply {
  return createJsonReply({ error: { type, message: type } }, status);
}

export function setCorsHeaders(response: ServerResponse): void {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Methods', 'GET, POST, PUT');
  response.setHeader(
    'Access-Control-Allow-Headers',
    'Accept-Version, Authorization, Cache-Control, Content-Type',
  );
}

export function sendReply(response: ServerResponse, reply: Reply): void {
  response.writeHead(reply.status, {
    'Content-Type': reply.contentType,
    'Content-Length': Buffer.byteLength(reply.body),
  });
  response.end(reply.body);
}

/** Sends `failure` instead of `successReply`. */
export function sendFailure(
  response: ServerResponse,
  failure: FailureMode,
  successReply: Reply,
): void {
  switch (failure) {
    case 'unauthorized':
      return sendReply(response, createErrorReply(401, 'invalid_api_key'));
    case 'rateLimited':
      return sendReply(response, createErrorReply(429, 'rate_limit_exceeded'));
    case 'noCredit':
      return sendReply(response, createErrorReply(429, 'insufficient_quota'));
    case 'forbidden':
      return sendReply(response, createErrorReply(403, 'permission_denied'));
    case 'notFound':
      return sendReply(response, createErrorReply(404, 'not_found'));
    case 'serverError':
      return sendReply(response, createErrorReply(500, 'server_error'));
    case 'htmlPage':
      return sendReply(response, {
        status: 200,
        contentType: 'text/html',
        body: '<!doctype html><title>Sign in to this network</title>',
      });
    case 'emptyReply':
      return sendReply(response, { ...successReply, body: '' });
    case 'truncatedReply':
      return sendTruncatedReply(response, successReply);
    case 'connectionReset':
      response.destroy();
      return;
    case 'timeout':
      // The connection stays open until the client or `close` ends it.
      return;
  }
}

function sendTruncatedReply(response: ServerResponse, reply: Reply): void {
  const body = Buffer.from(reply.body);
  response.writeHead(reply.status, {
    'Content-Type': reply.contentType,
    'Content-Length': body.length,
  });
  response.write(body.subarray(0, body.length / 2), () => response.destroy());
}
