import type { Clock, RandomSource } from '../../src/platform/system';

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const INITIAL_TIMESTAMP = Date.UTC(2026, 2, 10, 12);

/** Stands still until a test moves it. Starts at 2026-03-10 12:00 UTC. */
export interface FakeClock extends Clock {
  timestamp: number;
  /** Minutes east of UTC, for example 540 for Tokyo. */
  timeZoneOffsetMinutes: number;
  advanceDays(dayCount: number): void;
  advanceMilliseconds(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    timestamp: INITIAL_TIMESTAMP,
    timeZoneOffsetMinutes: 0,
    getTimestamp: () => clock.timestamp,
    getLocalDate: () =>
      new Date(clock.timestamp + clock.timeZoneOffsetMinutes * MINUTE_MS)
        .toISOString()
        .slice(0, 10),
    advanceDays: dayCount => clock.advanceMilliseconds(dayCount * DAY_MS),
    advanceMilliseconds(durationMs) {
      clock.timestamp += durationMs;
    },
  };
  return clock;
}

/** The Lehmer generator (MINSTD). Equal seeds give equal sequences. */
export function createSeededRandomSource(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  // The multiplication spreads small seeds, whose first values would otherwise be near 0.
  let state = ((Math.abs(seed) * 2_654_435_761) % (modulus - 1)) + 1;
  return {
    getFraction() {
      state = (state * 48_271) % modulus;
      return (state - 1) / (modulus - 1);
    },
  };
}
