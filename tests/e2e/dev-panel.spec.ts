import { MINUTE_MS } from '@liftgate/domain/time';

import { runAutopilot } from '../../dev/functions/autopilot';
import { devClock } from '../../dev/functions/dev-clock';
import { readDevState, updateDevState } from '../../dev/functions/dev-state';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide, getRide } from '../../dev/seed/builders/rides';
import { seedCommunity } from '../../dev/seed/seed';
import { expect, test } from './support/fixtures';
import { getShownText } from './support/locators';
import { pressButton } from './support/user-actions';

async function openWithPanel(openPhone, person, path = '') {
  const page = await openPhone(person, { path, isPanelVisible: true });
  await page.setViewportSize({ width: 1000, height: 900 });
  return page;
}

test('a test login opens the seeded community', async ({ openPhone }) => {
  test.slow();
  await seedCommunity();
  const page = await openWithPanel(openPhone, null);

  await pressButton(page, 'Maya, rider');

  await expect(getShownText(page, '2 offers')).toBeVisible();
});

test('a sample neighbour offers on a request and drives it', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const ride = await createRide({ rider });
  const page = await openWithPanel(openPhone, rider, `rides/${ride.id}`);

  await pressButton(page, /^Have a neighbour offer/);
  await pressButton(page, 'Accept Sam’s offer');
  await expect(getShownText(page, 'NB SF 700')).toBeVisible();
  for (let stepCount = 0; stepCount < 4; stepCount++) {
    await runAutopilot();
    devClock.advanceTime(MINUTE_MS);
  }

  expect(await getRide(ride.id)).toMatchObject({ status: 'completed' });
});

test('the simulated phone drives along the route', async ({ community, openPhone }) => {
  updateDevState({ routing: 'fake' });
  const driver = await addDriver(community);
  const ride = await createRide({ rider: await addRider(community), driver, status: 'inProgress' });
  const page = await openWithPanel(openPhone, driver);

  await pressButton(page, /^Drive along the route/);

  await expect
    .poll(() => page.evaluate(() => locationSimulator.getPosition().lng))
    .toBeGreaterThan(ride.pickup.lng + 0.001);
});

test('advancing the clock runs the jobs that fall due', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const ride = await createRide({ rider });
  const page = await openWithPanel(openPhone, rider);

  await pressButton(page, '+1 hour');

  await expect.poll(() => getRide(ride.id)).toMatchObject({ status: 'expired' });
});

test('failing the next charge declines one charge', async ({ community, openPhone }) => {
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const page = await openWithPanel(openPhone, rider, 'wallet');
  const failureSwitch = page.getByRole('switch', { name: 'Fail the next charge' });
  await failureSwitch.click();
  await expect(failureSwitch).toBeChecked();

  await createRide({ rider, driver, status: 'completed' });

  await expect(getShownText(page, 'Failed')).toBeVisible();
  expect(readDevState().shouldDeclineNextCharge).toBe(false);
});
