import type { Clock } from '../../server/src/platform/clock';

export interface FakeClock extends Clock {
  /** A negative duration moves the clock into the past. */
  advanceTime(durationMs: number): void;
}

/** A running clock with an adjustable offset from the system time. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
