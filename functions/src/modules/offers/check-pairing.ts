import type { Ride } from '@liftgate/domain/documents/ride';
import type { Vehicle } from '@liftgate/domain/documents/user';
import type { ErrorReason } from '@liftgate/domain/error-reasons/error-reason';
import { getEffectiveStatus, getFreeSeatCount, hasTimeConflict } from '@liftgate/domain/ride-rules';
import { COMMITTED_STATUSES } from '@liftgate/domain/ride-status';
import type { EpochMs } from '@liftgate/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { isBlockedPair } from '../blocks/hidden-members';
import { checkLicence } from '../licences/read-licence';
import { isActiveMember } from '../memberships/require-membership';
import { hasPayoutAccount } from '../payments/payment-readiness';
import { readDriverRides } from '../rides/read-rides';

/** A driver who can take a given ride, with what matching copies onto the ride. */
export interface Pairing {
  driverId: string;
  vehicle: Vehicle;
  phones: NonNullable<Ride['phones']>;
  isLicenceChecked: boolean;
}

export interface PairingRefusal {
  refusal: ErrorReason;
}

/** Applies the limits that depend on neither the ride's status nor the driver's other rides. */
export async function checkParties(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  driverId: string,
): Promise<Pairing | PairingRefusal> {
  const { database } = services;
  if (driverId === ride.riderId) return { refusal: 'ownRequest' };

  const [rider, driver, vehicle, isPayable, isBlocked, licence] = await Promise.all([
    readDocument(transaction, database.collection('memberships').doc(ride.riderId)),
    readDocument(transaction, database.collection('memberships').doc(driverId)),
    readDocument(transaction, database.collection('vehicles').doc(driverId)),
    hasPayoutAccount(transaction, services, driverId),
    isBlockedPair(transaction, services, driverId, ride.riderId),
    checkLicence(transaction, services, ride, driverId),
  ]);
  if (driver?.isSuspensionPending) return { refusal: 'suspensionPending' };
  if (!isActiveMember(driver, ride.communityId)) return { refusal: 'notMember' };
  if (!isActiveMember(rider, ride.communityId)) return { refusal: 'requestUnavailable' };
  // The same refusal as for a closed request, so that the block is not revealed to the driver.
  if (isBlocked) return { refusal: 'requestUnavailable' };
  if (!vehicle) return { refusal: 'vehicleRequired' };
  if (ride.seats > getFreeSeatCount(vehicle)) return { refusal: 'notEnoughSeats' };
  if (!isPayable) return { refusal: 'payoutAccountRequired' };
  if ('refusal' in licence) return licence;
  return { driverId, vehicle, phones: { rider: rider.phone, driver: driver.phone }, ...licence };
}

/** Adds the limits that `checkParties` leaves out. `driverRides` are the driver's committed rides. */
export function checkAvailability(
  pairing: Pairing | PairingRefusal,
  ride: Ride,
  driverRides: Ride[],
  now: EpochMs,
): Pairing | PairingRefusal {
  if (getEffectiveStatus(ride, now) !== 'open') return { refusal: 'requestUnavailable' };
  if ('refusal' in pairing) return pairing;

  const hasConflict = driverRides.some(
    (other) => getEffectiveStatus(other, now) === other.status && hasTimeConflict(ride, other),
  );
  return hasConflict ? { refusal: 'driverTimeConflict' } : pairing;
}

/** Applies every driver limit to one ride. */
export async function checkPairing(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  driverId: string,
): Promise<Pairing | PairingRefusal> {
  const [pairing, driverRides] = await Promise.all([
    checkParties(transaction, services, ride, driverId),
    readDriverRides(transaction, services, driverId, COMMITTED_STATUSES),
  ]);
  return checkAvailability(pairing, ride, driverRides, services.clock.getTime());
}
