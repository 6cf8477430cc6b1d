import type {
  LocationPermission,
  LocationService,
} from '../src/services/location/location-service';

export const DEVICE_POSITION = { lat: 53.5561, lng: 13.2112 };

/** `answer` is what the user chooses in the system prompt. */
export function createTestLocationService(
  initialPermission: LocationPermission = 'granted',
  answer: LocationPermission = 'granted',
) {
  let permission = initialPermission;
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = answer;
      return permission;
    }),
    getCurrentPosition: jest.fn(async () => DEVICE_POSITION),
    startSharing: jest.fn(async () => {}),
    stopSharing: jest.fn(async () => {}),
  } satisfies LocationService;
}
