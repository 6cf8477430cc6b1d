export interface Clock {
  /** The server's time in epoch milliseconds, whatever the phone's clock says. */
  getNow(): number;
  /** Calls `listener` after each correction. Returns the unsubscribe function. */
  onAdjust(listener: () => void): () => void;
}

interface ServerTimeSample {
  serverTimeMs: number;
  /** The phone's time when the request left, and when the response arrived. */
  sentAtMs: number;
  receivedAtMs: number;
}

export interface ServerClock extends Clock {
  recordServerTime(sample: ServerTimeSample): void;
}

export function createServerClock(): ServerClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;

  return {
    getNow: () => Date.now() + offsetMs,

    onAdjust(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    // The server read its clock at some point during the round trip, so a sample only bounds the
    // offset. Moving no further than the nearest bound keeps slow responses from adding error.
    recordServerTime({ serverTimeMs, sentAtMs, receivedAtMs }) {
      const minimumOffsetMs = serverTimeMs - receivedAtMs;
      const maximumOffsetMs = serverTimeMs - sentAtMs;
      const boundedOffsetMs = Math.min(Math.max(offsetMs, minimumOffsetMs), maximumOffsetMs);
      if (boundedOffsetMs === offsetMs) return;

      offsetMs = boundedOffsetMs;
      listeners.forEach((listener) => listener());
    },
  };
}
