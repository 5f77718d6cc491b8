import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import axios from 'axios';
import type { ZodType } from 'zod';
import type { NetworkMonitor } from '../platform/system';
import { runTransfer } from './runTransfer';
import { isSameOrigin } from './serverAddress';
import { ServiceError, type ServiceErrorKind } from './serviceError';

export interface ServiceConnection {
  /** A base URL from `parseServerAddress`. */
  address: string;
  key: string;
  networkMonitor: NetworkMonitor;
  /** Called after a 401, before the request rejects. */
  onKeyRejected?: () => Promise<void>;
  /** Called after a usable reply, before the request resolves. */
  onKeyAccepted?: () => Promise<void>;
}

interface ServiceRequest {
  url: string;
  headers: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  /** Sent as JSON with POST. A request without a body uses GET. */
  body?: object;
  signal?: AbortSignal;
}

interface HttpResponse {
  status: number;
  contentType: string;
  bytes: Uint8Array;
  /** The URL after redirects. */
  finalUrl: string;
}

const NO_CREDIT_PATTERN = /insufficient_quota|credit_balance_exhausted/;
const MISSING_MODEL_PATTERN =
  /model_not_found|model\b.{0,120}\b(not found|does not exist)/i;
const RATE_LIMIT_PATTERN = /rate limit/i;

/** Returns the non-empty body of a successful reply. A failed request rejects with `ServiceError`. */
export async function requestBytes(
  connection: ServiceConnection,
  request: ServiceRequest,
): Promise<Uint8Array> {
  if (await connection.networkMonitor.isOffline()) {
    throw new ServiceError('offline');
  }
  const response = await runTransfer(
    connection.networkMonitor,
    request.signal,
    signal => sendRequest({ ...request, signal }),
  );
  if (!isSameOrigin(response.finalUrl, connection.address)) {
    throw new ServiceError('redirected');
  }
  if (response.status === 401) {
    // A status that cannot be stored must not replace the message about the key.
    await connection.onKeyRejected?.().catch(() => undefined);
  }
  if (response.status < 200 || response.status >= 300) {
    throw new ServiceError(classifyErrorResponse(response));
  }
  if (response.contentType.includes('text/html')) {
    throw new ServiceError('htmlPage');
  }
  if (response.bytes.length === 0) {
    throw new ServiceError('emptyReply');
  }
  await connection.onKeyAccepted?.().catch(() => undefined);
  return response.bytes;
}

export async function requestJson<Reply>(
  connection: ServiceConnection,
  request: ServiceRequest,
  schema: ZodType<Reply>,
): Promise<Reply> {
  const bytes = await requestBytes(connection, request);
  try {
    return schema.parse(JSON.parse(utf8toStringLoose(bytes)));
  } catch {
    throw new ServiceError('invalidReply');
  }
}

async function sendRequest({
  url,
  headers,
  query,
  body,
  signal,
}: ServiceRequest): Promise<HttpResponse> {
  const response = await axios.request<ArrayBuffer>({
    url,
    method: body ? 'POST' : 'GET',
    // `no-store` keeps the request, and with it the key, out of the HTTP disk cache.
    headers: { ...headers, 'Cache-Control': 'no-store' },
    params: query,
    data: body,
    responseType: 'arraybuffer',
    signal,
    validateStatus: null,
    withCredentials: false,
  });
  return {
    status: response.status,
    contentType: String(response.headers['content-type']),
    bytes: new Uint8Array(response.data),
    finalUrl: response.request.responseURL || url,
  };
}

function classifyErrorResponse({
  status,
  bytes,
}: HttpResponse): ServiceErrorKind {
  const bodyText = utf8toStringLoose(bytes);
  switch (status) {
    case 401:
      return 'keyRejected';
    case 402:
      return 'noCredit';
    case 403:
      // Photo servers report rate limiting as a 403 with a plain-text body.
      return RATE_LIMIT_PATTERN.test(bodyText) ? 'rateLimited' : 'forbidden';
    case 404:
    case 405:
      return MISSING_MODEL_PATTERN.test(bodyText)
        ? 'modelNotFound'
        : 'notFound';
    case 408:
    case 504:
      return 'timeout';
    case 429:
      return NO_CREDIT_PATTERN.test(bodyText) ? 'noCredit' : 'rateLimited';
    default:
      return status >= 500 ? 'serverError' : 'badRequest';
  }
}
