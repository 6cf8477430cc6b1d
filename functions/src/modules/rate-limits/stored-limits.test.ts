import { randomUUID } from 'node:crypto';

import { MAX_ACTIVE_SERIES } from '@liftgate/domain/series-schedule';
import { describe, test } from 'vitest';

import { expectRefusal, uploadDocument } from '../../../../tests/support/applications';
import { requireLicenceChecks, submitLicence } from '../../../../tests/support/licences';
import { createMember } from '../../../../tests/support/members';
import { createOpenRide, createRideScenario } from '../../../../tests/support/rides';
import { createSeriesScenario, SCHOOL_RUN } from '../../../../tests/support/series';
import { BLOCK_LIMIT } from '../blocks/block-member';
import { UPLOAD_LIMIT } from '../identity-documents/start-upload';
import { SUBMISSION_LIMIT } from '../licences/submit-licence';
import { OFFER_RATE_LIMIT } from '../offers/offer-ride';
import { REQUEST_RATE_LIMIT } from '../rides/request-ride';

function exhaustLimit({ database, clock }, { name, maxCount, windowMs }, user) {
  const now = clock.getTime();
  return database
    .doc(`rateLimits/${name}_${user.id}`)
    .set({ usedAt: Array(maxCount).fill(now), expiresAt: now + windowMs });
}

test('refuses an offer on a ride past the limit', async () => {
  const { backend, driver, rideId } = await createOpenRide();
  await exhaustLimit(backend, OFFER_RATE_LIMIT, driver);

  await expectRefusal(driver.api.offers.offerRide({ rideId }), 'rateLimited');
});

test('refuses an offer on a series past the limit', async () => {
  const { backend, driver, getRideId } = await createSeriesScenario({ weekdays: [1] });
  await exhaustLimit(backend, OFFER_RATE_LIMIT, driver);

  await expectRefusal(
    driver.api.seriesOffers.offerSeries({ rideId: getRideId('2027-02-01'), weekdays: [1] }),
    'rateLimited',
  );
});

test('refuses an upload past the limit', async () => {
  const { backend, driver } = await createRideScenario();
  await exhaustLimit(backend, UPLOAD_LIMIT, driver);

  await expectRefusal(uploadDocument(driver), 'rateLimited');
});

test('refuses a licence past the limit', async () => {
  const { backend, driver } = await createRideScenario();
  await requireLicenceChecks(backend);
  await exhaustLimit(backend, SUBMISSION_LIMIT, driver);

  await expectRefusal(submitLicence(backend, driver), 'rateLimited');
});

describe('a block past the limit', () => {
  async function blockMemberWithStatus(status) {
    const { backend, rider } = await createRideScenario();
    const { id: userId } = await createMember(backend, { status });
    await exhaustLimit(backend, BLOCK_LIMIT, rider);
    return rider.api.blocks.blockMember({ userId, expectedFeeMinor: 0 });
  }

  test('is refused', async () => {
    await expectRefusal(blockMemberWithStatus('approved'), 'rateLimited');
  });

  test('does not reveal an applicant', async () => {
    await expectRefusal(blockMemberWithStatus('pending'), 'notFound');
  });
});

describe('a series past the limit', () => {
  async function createLimitedRider() {
    const { backend, rider } = await createRideScenario();
    await exhaustLimit(backend, REQUEST_RATE_LIMIT, rider);
    const createSeries = () =>
      rider.api.series.createSeries({ ...SCHOOL_RUN, seriesId: randomUUID() });
    return { backend, rider, createSeries };
  }

  test('is refused', async () => {
    const { createSeries } = await createLimitedRider();

    await expectRefusal(createSeries(), 'rateLimited');
  });

  test('is refused first for a missing card, which waiting does not fix', async () => {
    const { backend, rider, createSeries } = await createLimitedRider();
    await backend.database.doc(`paymentAccounts/${rider.id}`).delete();

    await expectRefusal(createSeries(), 'cardRequired');
  });

  test('is refused first for the count of active series', async () => {
    const { backend, rider, createSeries } = await createLimitedRider();
    const activeSeries = { riderId: rider.id, active: true };
    await Promise.all(
      Array.from({ length: MAX_ACTIVE_SERIES }, () =>
        backend.database.collection('rideSeries').add(activeSeries),
      ),
    );

    await expectRefusal(createSeries(), 'tooManySeries');
  });
});
