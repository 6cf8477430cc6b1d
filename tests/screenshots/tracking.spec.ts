import { decodePolyline, findPositionAlong } from '@liftgate/domain/route-progress';

import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { getLocalTime } from '../../dev/seed/builders/time';
import { PROFILES } from '../../dev/seed/profiles';
import { expect, test } from '../e2e/support/fixtures';
import {
  followRoute,
  pausePings,
  setLocationPermission,
  setPosition,
} from '../e2e/support/location';
import { openLink } from '../e2e/support/phone';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';
import { writePing } from './support/pings';

const getTrackingPath = (ride) => `rides/${ride.id}/tracking`;

async function captureTracking(page, text, name, options) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, `tracking-${name}`, options);
}

test('live tracking for the rider', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const ride = await createRide({ rider, driver, status: 'matched', seats: 2 });
  const rideId = ride.id;
  const page = await openPhone(rider, { path: getTrackingPath(ride) });
  await expect(page.getByTestId('base-map').last()).toBeVisible();
  await captureTracking(page, /once they set off/, 'rider-scheduled');

  await driver.api.trips.startDriving({ rideId });
  await captureTracking(page, /^Waiting for Jonas/, 'rider-waiting');
  const position = { ...SAMPLE_WAYPOINTS.station, heading: 250 };
  await writePing(ride, position);
  await captureTracking(page, /reaches you at/, 'rider-to-pickup', { small: true });

  await pressButton(page, 'Close');
  await writePing(ride, position);
  await captureTracking(page, /^Jonas is \d+ min away/, 'ride-bar', { small: true });
  await page.getByTestId('active-ride-bar').click();

  await writePing(ride, position, 90_000);
  await captureTracking(page, /was last seen/, 'rider-stale', { small: true });

  await writePing(ride, findPositionAlong(decodePolyline(ride.polyline), 0.03));
  await driver.api.trips.markArrived({ rideId });
  await captureTracking(page, /^Meet at/, 'rider-at-pickup');

  await driver.api.trips.startTrip({ rideId });
  await writePing(ride, findPositionAlong(decodePolyline(ride.polyline), 1.5));
  await captureTracking(page, /to go$/, 'rider-to-destination');

  await pressButton(page, 'Safety');
  await captureTracking(page, 'Share this trip', 'safety');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.context().setOffline(true);
  await captureTracking(page, /You’re offline/, 'offline');
  await page.context().setOffline(false);

  await driver.api.trips.completeTrip({ rideId });
  await captureTracking(page, 'Rate Jonas', 'rider-completed');

  await openLink(page, getTrackingPath(await createRide({ rider, driver, status: 'cancelled' })));
  await captureTracking(page, 'You cancelled this ride', 'cancelled');
  await openLink(page, getTrackingPath({ id: 'missing' }));
  await captureTracking(page, 'This ride isn’t available', 'missing');
});

test('live tracking for the driver', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const scheduledAt = getLocalTime(1, '07:40');
  const laterRide = await createRide({ rider, driver, status: 'matched', scheduledAt });
  const note = 'Two children, one booster seat.';
  const ride = await createRide({ rider, driver, status: 'matched', seats: 2, note });
  const page = await openPhone(driver, { path: getTrackingPath(laterRide) });
  await expect(page.getByTestId('base-map').last()).toBeVisible();
  await captureTracking(page, /^You can start at/, 'driver-too-early');

  await openLink(page, getTrackingPath(ride));
  await captureTracking(page, /will see your location/, 'driver-scheduled');
  await setLocationPermission(page, 'undetermined', 'denied');
  await pressButton(page, 'Start driving');
  await captureTracking(page, 'Share your location for this ride', 'driver-permission');
  await pressButton(page, 'Continue');
  await captureTracking(page, 'Open Settings', 'driver-denied', { small: true });

  await setLocationPermission(page, 'granted');
  await setPosition(page, SAMPLE_WAYPOINTS.station);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
  await pressButton(page, 'Start driving');
  await captureTracking(page, /^\d+ min · [\d.]+ km$/, 'driver-to-pickup', { small: true });

  await setPosition(page, ride.pickup);
  await expect(page.getByText(/^1 min · 0\.0 km$/)).toBeVisible();
  await pressButton(page, 'Arrived');
  await captureTracking(page, 'You’ve arrived', 'driver-at-pickup');

  await followRoute(page, ride.polyline);
  await pressButton(page, 'Start trip');
  await captureTracking(page, 'Complete trip', 'driver-to-destination');
  await page.context().setOffline(true);
  await pausePings(page);
  await captureTracking(page, /You’re offline/, 'driver-offline');
  await page.context().setOffline(false);
  await writePing(ride, ride.pickup, 90_000);
  await captureTracking(page, /can’t see you moving/, 'driver-stale');

  await pressButton(page, 'Complete trip');
  await captureTracking(page, 'Complete the trip here?', 'driver-early-completion');
  await pressButton(page, 'Yes, complete it');
  await captureTracking(page, 'Rate Maya', 'driver-completed');

  const longName = await addRider(community, PROFILES.longName);
  const address =
    'Gemeinschaftspraxis für Kinder- und Jugendmedizin, Friedrich-Engels-Ring 123, Hof';
  const destination = { ...SAMPLE_WAYPOINTS.station, address };
  const otherRide = await createRide({
    rider: longName,
    driver,
    destination,
    status: 'inProgress',
  });
  await openLink(page, getTrackingPath(otherRide));
  await captureTracking(page, 'Share location', 'driver-second-phone', { small: true });
});
