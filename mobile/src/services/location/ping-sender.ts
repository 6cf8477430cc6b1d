import type { HeadedPosition } from '@liftgate/domain/route-progress';
import { PING_INTERVAL_MS } from '@liftgate/domain/tracking';

import type { BackendServices } from '../app-services';
import { isPermissionDenied, SERVER_TIME } from '../document-store';

/** Positions requested every 5 s can arrive slightly early, and must not be dropped. */
const MIN_PING_GAP_MS = PING_INTERVAL_MS - 500;
const PING_WRITE_TIMEOUT_MS = 10_000;

export type PingBackend = Pick<BackendServices, 'auth' | 'store'>;

export interface PingSender {
  rideId: string;
  sendPing(position: HeadedPosition): Promise<void>;
}

/**
 * Writes one ride's pings, throttled, with at most one in flight: Firestore queues writes while
 * offline, and would replay the whole drive on reconnection. `onRefused` is called when the ride
 * is no longer under way or nobody is signed in.
 */
export function createPingSender(
  { auth, store }: PingBackend,
  rideId: string,
  onRefused: () => Promise<void>,
): PingSender {
  let lastSentAtMs = -Infinity;
  let isWriting = false;

  async function writePing({ lat, lng, heading }: HeadedPosition) {
    isWriting = true;
    try {
      const driverId = await auth.getUserId();
      if (driverId === null) return await onRefused();
      await store.setDocument('pings', rideId, { driverId, lat, lng, heading, at: SERVER_TIME });
    } catch (error) {
      if (!isPermissionDenied(error)) throw error;
      await onRefused();
    } finally {
      isWriting = false;
    }
  }

  async function sendPing(position: HeadedPosition) {
    // The absolute difference, so that setting the phone's clock back does not stop the pings.
    if (isWriting || Math.abs(Date.now() - lastSentAtMs) < MIN_PING_GAP_MS) return;
    lastSentAtMs = Date.now();

    // The system ends a background task that does not return.
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(resolve, PING_WRITE_TIMEOUT_MS);
      writePing(position)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  return { rideId, sendPing };
}
