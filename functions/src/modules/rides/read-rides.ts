import type { Ride } from '@liftgate/domain/documents/ride';
import { COMMITTED_STATUSES, type RideStatus } from '@liftgate/domain/ride-status';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument, readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';

export function readRide(
  transaction: Transaction,
  { database }: Services,
  rideId: string,
): Promise<Ride | undefined> {
  return readDocument(transaction, database.collection('rides').doc(rideId));
}

/** Refuses another person's ride as `notFound`, which does not reveal that it exists. */
export function requireOwnRide(
  ride: Ride | undefined,
  { userId, communityId }: MemberContext,
  role: 'rider' | 'driver' | 'party',
): Ride {
  if (ride?.communityId === communityId) {
    const allowedIds = { rider: [ride.riderId], driver: [ride.driverId], party: ride.partyIds };
    if (allowedIds[role].includes(userId)) return ride;
  }
  throw new ProcedureError('notFound', { collection: 'rides' });
}

export async function readOwnRide(
  transaction: Transaction,
  context: MemberContext,
  rideId: string,
  role: 'rider' | 'driver' | 'party',
): Promise<Ride> {
  return requireOwnRide(await readRide(transaction, context.services, rideId), context, role);
}

export function queryMemberRides({ database }: Services, userId: string, statuses: RideStatus[]) {
  return database
    .collection('rides')
    .where('partyIds', 'array-contains', userId)
    .where('status', 'in', statuses);
}

export function queryDriverRides({ database }: Services, driverId: string, statuses: RideStatus[]) {
  return database
    .collection('rides')
    .where('driverId', '==', driverId)
    .where('status', 'in', statuses);
}

export function readDriverRides(
  transaction: Transaction,
  services: Services,
  driverId: string,
  statuses: RideStatus[],
): Promise<Ride[]> {
  return readDocuments(transaction, queryDriverRides(services, driverId, statuses));
}

export async function hasCommittedRide(
  transaction: Transaction,
  services: Services,
  userId: string,
): Promise<boolean> {
  const query = queryMemberRides(services, userId, COMMITTED_STATUSES).limit(1);
  return !(await transaction.get(query)).empty;
}

export async function isOnTrip(
  transaction: Transaction,
  services: Services,
  userId: string,
): Promise<boolean> {
  const query = queryMemberRides(services, userId, ['inProgress']).limit(1);
  return !(await transaction.get(query)).empty;
}
