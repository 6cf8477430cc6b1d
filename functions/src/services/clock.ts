import type { EpochMs } from '@liftgate/domain/time';

export interface Clock {
  getTime(): EpochMs;
}

export const systemClock: Clock = { getTime: () => Date.now() };
