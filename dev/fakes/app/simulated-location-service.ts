import { PING_INTERVAL_MS } from '@liftgate/domain/tracking';
import type { LocationService } from '@liftgate/mobile/src/services/location/location-service';
import {
  createPingSender,
  type PingBackend,
} from '@liftgate/mobile/src/services/location/ping-sender';

import type { LocationSimulator } from './location-simulator';

/** Takes its positions from `simulator`, and writes them with the production ping sender. */
export function createSimulatedLocationService(
  backend: PingBackend,
  simulator: LocationSimulator,
): LocationService {
  let stopPings = () => {};

  function assertPermission() {
    const permission = simulator.getPermission();
    if (permission !== 'granted') throw new Error(`The location permission is ${permission}.`);
  }

  return {
    getPermission: async () => simulator.getPermission(),
    requestPermission: async () => simulator.answerPrompt(),

    async getCurrentPosition() {
      assertPermission();
      const { lat, lng } = simulator.getPosition();
      return { lat, lng };
    },

    async startSharing(rideId) {
      assertPermission();
      stopPings();
      const sender = createPingSender(backend, rideId, async () => clearInterval(timer));
      function reportPosition() {
        if (simulator.isPaused() || simulator.getPermission() !== 'granted') return;
        void sender.sendPing(simulator.getPosition());
      }
      const timer = setInterval(reportPosition, PING_INTERVAL_MS);
      stopPings = () => clearInterval(timer);
      reportPosition();
    },

    stopSharing: async () => stopPings(),
  };
}
