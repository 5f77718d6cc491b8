/** Types and helpers without Node imports, so that the browser can load this file. */

export const FAILURE_MODES = [
  'unauthorized',
  'rateLimited',
  'timeout',
  'noCredit',
  'forbidden',
  'notFound',
  'serverError',
  'htmlPage',
  'emptyReply',
  'truncatedReply',
  'connectionReset',
] as const;

export type FailureMode = (typeof FAILURE_MODES)[number];

export interface LoggedRequest {
  method: string;
  /** The path without the session prefix, such as `/v1/chat/completions`. */
  path: string;
  query: Record<string, string>;
  authorization: string | null;
  body: string;
}

/** Returns a base URL that has its own failure mode and request log, for one browser context. */
export function getSessionUrl(serverUrl: string, sessionId: string): string {
  return `${serverUrl}/sessions/${encodeURIComponent(sessionId)}`;
}

/** Returns the server address of all three services. `baseUrl` is the server's URL or a session's. */
export function getServiceAddress(baseUrl: string): string {
  return `${baseUrl}/v1`;
}

/** Makes every API call under `baseUrl` fail. A `failure` of null restores normal replies. */
export async function putFailure(
  baseUrl: string,
  failure: FailureMode | null,
): Promise<void> {
  const response = await fetch(`${baseUrl}/control/failure`, {
    method: 'PUT',
    body: JSON.stringify({ failure }),
  });
  if (!response.ok) {
    throw new Error(`PUT /control/failure returned status ${response.status}`);
  }
}

export async function fetchRequestLog(
  baseUrl: string,
): Promise<LoggedRequest[]> {
  const response = await fetch(`${baseUrl}/control/requests`);
  return (await response.json()) as LoggedRequest[];
}
