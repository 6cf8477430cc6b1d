import { normalizePhoneNumber } from '@liftgate/domain/phone-number';
import type { PersonalDetailsInput } from '@liftgate/domain/profile';
import { COMMITTED_STATUSES } from '@liftgate/domain/ride-status';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { prepareMemberUpdate } from '../memberships/prepare-member-update';
import { requireActiveMember } from '../memberships/require-membership';
import { queryMemberRides } from '../rides/read-rides';

export function updateDetails(context: MemberContext, input: PersonalDetailsInput): Promise<void> {
  const { services, userId } = context;
  const { database } = services;
  const { name } = input;

  return database.runTransaction(async (transaction) => {
    const membership = await requireActiveMember(transaction, services, context);
    const phone = normalizePhoneNumber(input.phone, membership.community.countryCode);
    if (phone === null) throw new ProcedureError('phoneInvalid');
    const rides = await transaction.get(queryMemberRides(services, userId, COMMITTED_STATUSES));
    const updateMember = await prepareMemberUpdate(transaction, services, membership, {
      name,
      phone,
    });

    updateMember();
    transaction.update(database.collection('users').doc(userId), { name });
    transaction.update(database.collection('userDetails').doc(userId), { phone });
    // The other party calls the number that was copied onto the ride.
    for (const ride of rides.docs) {
      const field = ride.data().riderId === userId ? 'phones.rider' : 'phones.driver';
      transaction.update(ride.ref, field, phone);
    }
  });
}
