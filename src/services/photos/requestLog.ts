import { z } from 'zod';
import type { ServiceContext } from '../context';
import { getServiceSettings } from '../remote/serviceSettings';
import { defineSetting, readSetting, writeSetting } from '../settings';

const MAX_REQUESTS_PER_HOUR = 5;
const HOUR_MS = 60 * 60_000;
/** Doubles with each consecutive failure. */
const INITIAL_BACKOFF_MS = 2 * 60_000;

const requestLogSchema = z.object({
  /** The batch requests of the last hour, oldest first. */
  timestamps: z.array(z.number()),
  consecutiveFailureCount: z.number(),
});

type RequestLog = z.infer<typeof requestLogSchema>;

/** Stored, so that reopening the frame or the app does not reset the limit. */
const REQUEST_LOG_SETTING = defineSetting(
  'photos.requestLog',
  requestLogSchema.extend({ connectionId: z.string() }).nullable(),
  null,
);

/** Returns an empty log once the user has changed the server or replaced a rejected key. */
export async function readRequestLog(
  context: ServiceContext,
): Promise<RequestLog> {
  const log = await readSetting(context.database, REQUEST_LOG_SETTING);
  if (log?.connectionId !== (await getConnectionId(context))) {
    return { timestamps: [], consecutiveFailureCount: 0 };
  }
  const now = context.clock.getTimestamp();
  return {
    // A timestamp is in the future after the clock has been set back.
    timestamps: log.timestamps.filter(
      timestamp => timestamp >= now - HOUR_MS && timestamp <= now,
    ),
    consecutiveFailureCount: log.consecutiveFailureCount,
  };
}

export async function writeRequestLog(
  context: ServiceContext,
  log: RequestLog,
): Promise<void> {
  const connectionId = await getConnectionId(context);
  await writeSetting(context, REQUEST_LOG_SETTING, { ...log, connectionId });
}

export function isRequestAllowed(
  { timestamps, consecutiveFailureCount }: RequestLog,
  now: number,
): boolean {
  const backoffMs =
    consecutiveFailureCount === 0
      ? 0
      : INITIAL_BACKOFF_MS * 2 ** (consecutiveFailureCount - 1);
  return (
    timestamps.length < MAX_REQUESTS_PER_HOUR &&
    timestamps.every(timestamp => now - timestamp >= backoffMs)
  );
}

async function getConnectionId(context: ServiceContext): Promise<string> {
  const { address, keyStatus } = await getServiceSettings(context, 'photo');
  return `${keyStatus} ${address}`;
}
