import { expect, test } from 'vitest';

import { createOpenRide } from '../../../../tests/support/rides';

test('returns the time of the database and not of the injected clock', async () => {
  const { rider } = await createOpenRide();
  const earliestTimeMs = Date.now();

  const timeMs = await rider.api.trips.getDatabaseTime();

  expect(timeMs).toBeGreaterThanOrEqual(earliestTimeMs);
  expect(timeMs).toBeLessThanOrEqual(Date.now());
});
