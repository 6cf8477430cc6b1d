import { RATING_WINDOW_MS } from '@liftgate/domain/rating-rules';
import { describe, expect, test } from 'vitest';

import { createMember } from '../../../../tests/support/members';
import { createCompletedRide, createRideInProgress } from '../../../../tests/support/rides';
import { publishDueRatings } from './publish-due-ratings';

async function createRatingScenario() {
  const scenario = await createCompletedRide();
  const { backend, rideId } = scenario;
  return {
    ...scenario,
    rateRide: (user, stars, comment = '') => user.api.ratings.rateRide({ rideId, stars, comment }),
    getUser: (user) => backend.getDocument(`users/${user.id}`),
    getRating: (user) => backend.getDocument(`ratings/${rideId}_${user.id}`),
  };
}

describe('averages and karma', () => {
  test('two five-star ratings give each party an average of 5, and 2 and 3 karma', async () => {
    const { rider, driver, rateRide, getUser } = await createRatingScenario();

    await rateRide(rider, 5);
    await rateRide(driver, 5);

    expect(await getUser(rider)).toMatchObject({ ratingAvg: 5, ratingCount: 1, karma: 5 });
    expect(await getUser(driver)).toMatchObject({ ratingAvg: 5, ratingCount: 1, karma: 15 });
  });

  test('four stars earn the rated party no karma', async () => {
    const { rider, driver, rateRide, getUser } = await createRatingScenario();

    await rateRide(driver, 4);

    expect(await getUser(rider)).toMatchObject({ karma: 0 });
  });

  test('a rating is averaged with the earlier ones', async () => {
    const { backend, rider, driver, rateRide, getUser } = await createRatingScenario();
    await backend.database.doc(`users/${driver.id}`).update({ ratingAvg: 14 / 3, ratingCount: 3 });

    await rateRide(rider, 2);

    expect(await getUser(driver)).toMatchObject({ ratingAvg: 4, ratingCount: 4 });
  });

  test('the same rating sent twice counts once', async () => {
    const { rider, driver, rateRide, getUser } = await createRatingScenario();

    await rateRide(rider, 5, 'Lovely');
    await rateRide(rider, 5, 'Lovely');

    expect(await getUser(rider)).toMatchObject({ karma: 2 });
    expect(await getUser(driver)).toMatchObject({ ratingCount: 1 });
  });

  test('nothing new is stored about a party who has deleted their account', async () => {
    const { backend, rider, driver, rateRide, getUser, getRating } = await createRatingScenario();
    await backend.database.doc(`users/${driver.id}`).update({ deletedAt: 1 });

    await rateRide(rider, 5, 'Thanks, Jonas');

    expect(await getUser(driver)).toMatchObject({ ratingCount: 0, karma: 10 });
    expect(await getRating(rider)).toMatchObject({ comment: null });
  });
});

describe('who can rate, and when', () => {
  test('a second, different rating is refused', async () => {
    const { rider, rateRide } = await createRatingScenario();
    await rateRide(rider, 5);

    await expect(rateRide(rider, 1)).rejects.toMatchObject({ reason: 'alreadyRated' });
  });

  test('a rating exactly 7 days after the ride is accepted', async () => {
    const { backend, rider, rateRide, getRating } = await createRatingScenario();
    backend.clock.advanceTime(RATING_WINDOW_MS);

    await rateRide(rider, 4);

    expect(await getRating(rider)).toMatchObject({ stars: 4 });
  });

  test('a rating 1 ms later is refused', async () => {
    const { backend, rider, rateRide } = await createRatingScenario();
    backend.clock.advanceTime(RATING_WINDOW_MS + 1);

    await expect(rateRide(rider, 4)).rejects.toMatchObject({ reason: 'ratingClosed' });
  });

  test('a ride in progress cannot be rated', async () => {
    const { rider, rideId } = await createRideInProgress();

    await expect(rider.api.ratings.rateRide({ rideId, stars: 5 })).rejects.toMatchObject({
      reason: 'rideNotCompleted',
    });
  });

  test('a member who is not a party cannot rate', async () => {
    const { backend, rateRide } = await createRatingScenario();

    await expect(rateRide(await createMember(backend), 1)).rejects.toMatchObject({
      reason: 'notFound',
    });
  });
});

describe('publication', () => {
  test('both ratings are published when both parties have rated at the same moment', async () => {
    const { rider, driver, rateRide, getRating } = await createRatingScenario();

    await Promise.all([rateRide(rider, 5), rateRide(driver, 3)]);

    expect(await getRating(rider)).toMatchObject({ isPublished: true, toRole: 'driver' });
    expect(await getRating(driver)).toMatchObject({ isPublished: true, toRole: 'rider' });
  });

  test.each([
    { delayMs: RATING_WINDOW_MS, isPublished: false },
    { delayMs: RATING_WINDOW_MS + 1, isPublished: true },
  ])('a lone rating has isPublished $isPublished after $delayMs ms', async (expected) => {
    const { backend, rider, rateRide, getRating } = await createRatingScenario();
    await rateRide(rider, 5);

    backend.clock.advanceTime(expected.delayMs);
    await publishDueRatings(backend);

    expect((await getRating(rider)).isPublished).toBe(expected.isPublished);
  });
});
