import { runJobs } from '@liftgate/functions/src/jobs/run-jobs';
import type { Page } from '@playwright/test';

import { countAppReads } from '../../benchmarks/app/count-app-reads';
import { addProbes } from '../../benchmarks/app/open-page';
import { countServerOperations } from '../../benchmarks/support/count-server-operations';
import { getDevServices } from '../../dev/functions/dev-services';
import { updateDevState } from '../../dev/functions/dev-state';
import { addDriver, addRider } from '../../dev/seed/builders/communities';
import { createRide } from '../../dev/seed/builders/rides';
import { expect, test } from '../e2e/support/fixtures';
import { openLink } from '../e2e/support/phone';

const SETTLE_DURATION_MS = 2_000;

/** Restarts the app with the probes that count the documents its listeners receive. */
async function startCountingAppReads(page: Page): Promise<() => Promise<number>> {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await addProbes(page.context());
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  return async () => {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    return (await countAppReads(page)).documentCount;
  };
}

test('Firestore reads and writes for one ride', async ({ community, openPhone }) => {
  updateDevState({ paymentMode: 'direct' });
  const rider = await addRider(community);
  const driver = await addDriver(community);
  const pages = [await openPhone(rider), await openPhone(driver)];
  const readCounters = await Promise.all(pages.map(startCountingAppReads));
  const idleJobRun = await countServerOperations(() => runJobs(getDevServices()));

  const ride = await countServerOperations(async () => {
    const { id: rideId } = await createRide({ rider, driver, status: 'matched' });
    await Promise.all(pages.map((page) => openLink(page, `rides/${rideId}/tracking`)));
    for (const step of ['startDriving', 'markArrived', 'startTrip', 'completeTrip']) {
      await pages[0].waitForTimeout(SETTLE_DURATION_MS);
      await driver.api.trips[step]({ rideId });
    }
    await driver.api.payments.confirmPayment({ rideId });
    for (const { api } of [rider, driver]) await api.ratings.rateRide({ rideId, stars: 5 });
  });

  const [riderReads, driverReads] = await Promise.all(readCounters.map((getCount) => getCount()));
  console.table({
    'Functions, one ride': ride,
    'Rider’s phone': { reads: riderReads },
    'Driver’s phone': { reads: driverReads },
    'Idle job run': idleJobRun,
  });
  expect(Math.min(ride.reads, ride.writes, riderReads, driverReads)).toBeGreaterThan(0);
});
