import type { Coordinates } from '@liftgate/domain/geography';
import {
  decodePolyline,
  findPositionAlong,
  type HeadedPosition,
} from '@liftgate/domain/route-progress';
import { HOUR_MS } from '@liftgate/domain/time';
import type { LocationPermission } from '@liftgate/mobile/src/services/location/location-service';

/** Walter-Karbe-Weg, in the sample community. */
const INITIAL_POSITION = { lat: 53.56001, lng: 13.22602 };
const DEFAULT_SPEED_KMH = 50;

/** The state of a simulated phone's location. Every argument can cross `page.evaluate`. */
export function createLocationSimulator() {
  let restingPosition: Coordinates = INITIAL_POSITION;
  let drive: { points: Coordinates[]; speedKmh: number; startedAtMs: number } | null = null;
  let permission: LocationPermission = 'granted';
  let promptAnswer: LocationPermission = 'granted';
  let isPaused = false;

  return {
    getPosition(): HeadedPosition {
      const position =
        drive &&
        findPositionAlong(
          drive.points,
          (Math.max(0, Date.now() - drive.startedAtMs) / HOUR_MS) * drive.speedKmh,
        );
      return position ?? { ...restingPosition, heading: null };
    },
    setPosition({ lat, lng }: Coordinates) {
      drive = null;
      restingPosition = { lat, lng };
    },
    /** Drives along a route's encoded `polyline` and stops at its end. */
    followRoute(polyline: string, speedKmh = DEFAULT_SPEED_KMH) {
      const points = decodePolyline(polyline);
      drive = { points, speedKmh, startedAtMs: Date.now() };
      restingPosition = points.at(-1) ?? restingPosition;
    },

    isPaused: () => isPaused,
    /** While paused, no ping is sent, as in a tunnel. */
    setPaused(value: boolean) {
      isPaused = value;
    },

    getPermission: () => permission,
    /** `answer` is what the user chooses if `value` is `undetermined` and the app prompts. */
    setPermission(value: LocationPermission, answer: LocationPermission = 'granted') {
      permission = value;
      promptAnswer = answer;
    },
    answerPrompt(): LocationPermission {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
  };
}

export type LocationSimulator = ReturnType<typeof createLocationSimulator>;
