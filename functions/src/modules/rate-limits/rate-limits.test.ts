import { randomUUID } from 'node:crypto';

import { MAX_DETOUR_LOOKUPS } from '@liftgate/domain/commutes';
import { NOTIFICATION_EMAIL_DELAY_MS } from '@liftgate/domain/notification-rules';
import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { describe, expect, test } from 'vitest';

import { expectRefusal } from '../../../../tests/support/applications';
import { createRideScenario, TRIP } from '../../../../tests/support/rides';
import { apiRouter } from '../../api/router';
import { MAX_CODES_PER_NETWORK_ADDRESS_PER_HOUR } from '../auth/router';
import { MAX_DETOUR_RIDES_PER_MINUTE } from '../commutes/list-detours';
import { EMAIL_LIMIT, emailUnreadNotifications } from '../notifications/email-unread-notifications';
import { writeNotification } from '../notifications/write-notification';
import { MAX_ROUTING_CALLS_PER_MINUTE } from './routing-procedure';

function repeatCall(callCount, call) {
  return Promise.all(Array.from({ length: callCount }, call));
}

describe('routing', () => {
  async function useUpRoutingLimit() {
    const scenario = await createRideScenario();
    await repeatCall(MAX_ROUTING_CALLS_PER_MINUTE, () => scenario.rider.api.rides.getQuote(TRIP));
    return scenario;
  }

  test('shares one limit between the procedures that compute a route', async () => {
    const { rides, series, trips, commutes } = (await useUpRoutingLimit()).rider.api;

    for (const procedure of [
      rides.getQuote,
      rides.requestRide,
      series.createSeries,
      series.changeSeries,
      trips.getRemainingRoute,
      commutes.saveCommute,
    ]) {
      await expectRefusal(procedure(), 'rateLimited');
    }
  });

  test('gives quotes again a minute later', async () => {
    const { backend, rider } = await useUpRoutingLimit();

    backend.clock.advanceTime(MINUTE_MS);

    expect(await rider.api.rides.getQuote(TRIP)).toMatchObject({ contributionMinor: 615 });
  });

  test('limits the rides whose detours a driver asks for', async () => {
    const { driver } = await createRideScenario();
    const { listDetours } = driver.api.commutes;
    const rideIds = Array(MAX_DETOUR_LOOKUPS).fill('ride-1');
    await repeatCall(MAX_DETOUR_RIDES_PER_MINUTE / rideIds.length, () => listDetours({ rideIds }));

    await expectRefusal(listDetours({ rideIds: ['ride-1'] }), 'rateLimited');
  });
});

test('limits the sign-in codes that one network address requests', async () => {
  const { backend } = await createRideScenario();
  // Skips the limit for each email address, which has its own tests.
  const services = { ...backend, database: { runTransaction: () => Promise.reject(new Error()) } };
  const api = apiRouter.createCaller({ services, userId: null, networkAddress: '192.0.2.1' });
  const requestCode = () => api.auth.requestSignInCode({ email: `${randomUUID()}@example.com` });

  const reasons = await repeatCall(MAX_CODES_PER_NETWORK_ADDRESS_PER_HOUR + 1, () =>
    requestCode().catch((error) => error.reason),
  );

  expect(reasons.filter((reason) => reason === 'rateLimited')).toHaveLength(1);
});

describe('notification emails', () => {
  async function exceedEmailLimit() {
    const scenario = await createRideScenario();
    const { backend, rider, driver } = scenario;
    async function emailOffers(actorId, offerCount) {
      await backend.database.runTransaction((transaction) =>
        repeatCall(offerCount, () =>
          writeNotification(transaction, backend, {
            userId: rider.id,
            actorId,
            type: 'offerReceived',
          }),
        ),
      );
      backend.clock.advanceTime(NOTIFICATION_EMAIL_DELAY_MS);
      await emailUnreadNotifications(backend);
    }
    await emailOffers(driver.id, EMAIL_LIMIT.maxCount + 1);
    return { ...scenario, emailOffers };
  }

  test('postpones those that one neighbour causes past the limit', async () => {
    const { backend } = await exceedEmailLimit();
    expect(backend.mail.sentMessages).toHaveLength(EMAIL_LIMIT.maxCount);

    backend.clock.advanceTime(HOUR_MS);
    await emailUnreadNotifications(backend);

    expect(backend.mail.sentMessages).toHaveLength(EMAIL_LIMIT.maxCount + 1);
  });

  test('still sends those that another neighbour causes', async () => {
    const { backend, emailOffers } = await exceedEmailLimit();

    await emailOffers('another-driver', 1);

    expect(backend.mail.sentMessages).toHaveLength(EMAIL_LIMIT.maxCount + 1);
  });
});
