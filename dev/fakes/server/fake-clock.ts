import type { EpochMs } from '@liftgate/domain/time';
import type { Clock } from '@liftgate/functions/src/services/clock';

export interface FakeClock extends Clock {
  setTime(time: EpochMs): void;
  advanceTime(durationMs: number): void;
}

/** A clock whose time changes only when the caller sets or advances it. */
export function createFakeClock(initialTime: EpochMs): FakeClock {
  let currentTime = initialTime;
  return {
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(durationMs) {
      currentTime += durationMs;
    },
  };
}
