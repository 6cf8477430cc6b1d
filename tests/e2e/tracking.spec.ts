import { SAMPLE_WAYPOINTS } from '../../dev/fakes/server/sample-waypoints';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { expect, test } from './support/fixtures';
import { pausePings, setPosition } from './support/location';
import { waitUntilStored } from './support/restart';
import { pressButton } from './support/user-actions';

const formatPosition = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

test('the rider’s marker follows the driver, and goes stale 30 s after the pings stop', async ({
  community,
  openPhone,
}) => {
  const { school, station } = SAMPLE_WAYPOINTS;
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const ride = await createRide({ rider, driver, status: 'matched' });
  const path = `rides/${ride.id}/tracking`;
  const riderPhone = await openPhone(rider, { path });
  const driverPhone = await openPhone(driver, { path });
  const car = riderPhone.getByRole('img', { name: 'Driver’s car' });
  const staleBadge = riderPhone
    .getByText('Location stale', { exact: true })
    .filter({ visible: true });

  await setPosition(driverPhone, school);
  await pressButton(driverPhone, 'Start driving');
  await expect(car).toHaveAttribute('data-position', formatPosition(school));
  await expect(riderPhone.getByRole('heading', { name: /^\d+ min away$/ })).toBeVisible();

  await setPosition(driverPhone, station);
  await expect(car).toHaveAttribute('data-position', formatPosition(station), { timeout: 10_000 });

  await pausePings(driverPhone);
  const pausedAtMs = Date.now();
  await expect(riderPhone.getByText('Live', { exact: true })).toBeVisible();
  await expect(staleBadge).toBeVisible({ timeout: 40_000 });
  // The last ping was written up to one interval before the pause.
  expect(Date.now() - pausedAtMs).toBeGreaterThan(20_000);
});

test('sharing resumes when the driver’s app restarts', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const ride = await createRide({ rider, driver, status: 'matched' });
  const phone = await openPhone(driver, { path: `rides/${ride.id}/tracking` });
  const car = phone.getByRole('img', { name: 'Driver’s car' });
  await pressButton(phone, 'Start driving');
  await expect(car).toBeVisible();
  await waitUntilStored(phone, 'sharingRideId');

  await phone.reload();
  await phone.getByTestId('active-ride-bar').click();
  await setPosition(phone, SAMPLE_WAYPOINTS.station);

  await expect(car).toHaveAttribute('data-position', formatPosition(SAMPLE_WAYPOINTS.station));
});
