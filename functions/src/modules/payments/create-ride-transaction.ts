import type { RideTransaction } from '@liftgate/domain/documents/payment';
import type { Ride } from '@liftgate/domain/documents/ride';
import { getLocalMonth, getPaymentInstructions } from '@liftgate/domain/payment-rules';
import type { Transaction } from 'firebase-admin/firestore';

import { requireData } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { readPaymentAccount } from './payment-readiness';
import { createChargeRequest } from './payment-task';
import { writePaymentNotification } from './write-payment-notification';

/**
 * Records what the rider owes for `ride`, in the commit that ends it. It reads and then writes, so
 * call it between the caller's reads and writes, and call `collectPayment` after the commit.
 */
export async function createRideTransaction(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  { kind, amountMinor }: Pick<RideTransaction, 'kind' | 'amountMinor'>,
): Promise<void> {
  const { database, clock, payments } = services;
  const { id, communityId, riderId, driverId } = ride;
  if (driverId === null) throw new Error(`Ride ${id} has no driverId to pay`);

  const now = clock.getTime();
  const community = requireData(
    await transaction.get(database.collection('communities').doc(communityId)),
  );
  const payment: RideTransaction = {
    id,
    rideId: id,
    communityId,
    riderId,
    driverId,
    partyIds: [riderId, driverId],
    kind,
    mode: payments.mode,
    status: 'pending',
    amountMinor,
    savedMinor: kind === 'contribution' ? Math.max(0, ride.equivalentFareMinor - amountMinor) : 0,
    currency: ride.currency,
    month: getLocalMonth(now, community.timeZone),
    instructions: null,
    providerRef: null,
    isProcessing: false,
    declineCount: 0,
    retryAt: null,
    createdAt: now,
    paidAt: null,
    refundedAt: null,
  };
  const reference = database.collection('transactions').doc(id);

  // A community can price a ride at zero, which a processor would refuse to charge.
  if (amountMinor === 0) {
    transaction.create(reference, { ...payment, status: 'succeeded', savedMinor: 0, paidAt: now });
    return;
  }

  if (payments.mode === 'direct') {
    const account = await readPaymentAccount(transaction, services, driverId);
    transaction.create(reference, { ...payment, instructions: getPaymentInstructions(account) });
    writePaymentNotification(transaction, services, payment, 'paymentDue');
    return;
  }

  const request = await createChargeRequest(transaction, services, payment);
  transaction.create(reference, { ...payment, isProcessing: true });
  transaction.create(database.collection('paymentTasks').doc(id), {
    operation: 'charge',
    request,
    dueAt: now,
  });
}
