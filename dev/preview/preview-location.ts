import { createLocationSimulator, type LocationSimulator } from '../fakes/app/location-simulator';

declare global {
  var locationSimulator: LocationSimulator;
}

/** This tab's simulated location. It is also a global, for Playwright and the browser console. */
export const locationSimulator = createLocationSimulator();
globalThis.locationSimulator = locationSimulator;
