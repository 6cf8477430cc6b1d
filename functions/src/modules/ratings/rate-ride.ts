import { getRatingId, type Rating } from '@liftgate/domain/documents/rating';
import type { User } from '@liftgate/domain/documents/user';
import { getRatingDeadline, MAX_STARS, type rateRideSchema } from '@liftgate/domain/rating-rules';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument, requireData } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { awardKarma } from '../karma/award-karma';
import { requireActiveMember } from '../memberships/require-membership';
import { readOwnRide } from '../rides/read-rides';
import { PUBLISHED_FIELDS } from './publish-due-ratings';

function creditRatedUser(
  transaction: Transaction,
  services: Services,
  user: User,
  { rideId, stars }: Rating,
): void {
  // Stars are whole, so rounding recovers their exact sum and no error accumulates.
  const starSum = Math.round(user.ratingAvg * user.ratingCount) + stars;
  const ratingCount = user.ratingCount + 1;
  transaction.update(services.database.collection('users').doc(user.id), {
    ratingAvg: starSum / ratingCount,
    ratingCount,
  });
  if (stars === MAX_STARS) {
    awardKarma(transaction, services, { userId: user.id, rideId, reason: 'fiveStar' });
  }
}

export function rateRide(
  context: MemberContext,
  { rideId, stars, comment }: z.output<typeof rateRideSchema>,
): Promise<void> {
  const { services, userId, communityId } = context;
  const { database, clock } = services;
  const ratings = database.collection('ratings');

  return database.runTransaction(async (transaction) => {
    await requireActiveMember(transaction, services, context);
    const ride = await readOwnRide(transaction, context, rideId, 'party');
    const toId = getOtherPartyId(ride, userId);
    const deadline = getRatingDeadline(ride);
    if (toId === null || deadline === null) throw new ProcedureError('rideNotCompleted');

    const id = getRatingId(rideId, userId);
    const existingRating = await readDocument(transaction, ratings.doc(id));
    if (existingRating?.stars === stars && (existingRating.comment ?? '') === comment) return;
    if (existingRating) throw new ProcedureError('alreadyRated');
    const now = clock.getTime();
    if (now > deadline) throw new ProcedureError('ratingClosed');

    const otherRating = await transaction.get(ratings.doc(getRatingId(rideId, toId)));
    const ratedUser = requireData(await transaction.get(database.collection('users').doc(toId)));
    const rating: Rating = {
      id,
      rideId,
      communityId,
      fromId: userId,
      toId,
      toRole: toId === ride.riderId ? 'rider' : 'driver',
      stars,
      // A comment can name the rated user, whose personal data must stay erased.
      comment: (ratedUser.deletedAt === null && comment) || null,
      createdAt: now,
      ...(otherRating.exists ? PUBLISHED_FIELDS : { isPublished: false, publishAt: deadline }),
    };
    transaction.create(ratings.doc(id), rating);
    if (otherRating.exists) transaction.update(otherRating.ref, PUBLISHED_FIELDS);
    awardKarma(transaction, services, { userId, rideId, reason: 'rated' });
    if (ratedUser.deletedAt === null) creditRatedUser(transaction, services, ratedUser, rating);
  });
}
