import type { NetworkMonitor } from '../platform/system';
import { ServiceError } from './serviceError';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Runs a request or a download, and aborts it with `signal` or after `REQUEST_TIMEOUT_MS`. Every
 * failure rejects with `ServiceError`. The libraries' own timeouts are unusable: Android reports
 * one as a network error and has none for a download to disk, and iOS counts only idle time.
 */
export async function runTransfer<Result>(
  networkMonitor: NetworkMonitor,
  signal: AbortSignal | undefined,
  transfer: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    throw new ServiceError('cancelled');
  }
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer(controller.signal);
  } catch {
    if (controller.signal.aborted) {
      throw new ServiceError(signal?.aborted ? 'cancelled' : 'timeout');
    }
    const isOffline = await networkMonitor.isOffline();
    throw new ServiceError(isOffline ? 'offline' : 'connectionFailed');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
