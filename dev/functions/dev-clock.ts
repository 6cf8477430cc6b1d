import type { EpochMs } from '@liftgate/domain/time';

import { readDevState, updateDevState } from './dev-state';

/** Runs at the real speed from wherever it was last set, in every process of the stack. */
export const devClock = {
  getTime: (): EpochMs => Date.now() + readDevState().clockOffsetMs,
  setTime(time: EpochMs): void {
    updateDevState({ clockOffsetMs: time - Date.now() });
  },
  advanceTime(durationMs: number): void {
    updateDevState({ clockOffsetMs: readDevState().clockOffsetMs + durationMs });
  },
};
