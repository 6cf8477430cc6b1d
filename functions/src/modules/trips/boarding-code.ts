import {
  BOARDING_CODE_LENGTH,
  getBoardingStatus,
  MAX_WRONG_BOARDING_CODES,
} from '@liftgate/domain/boarding';
import type { Ride } from '@liftgate/domain/documents/ride';
import type { ErrorReason } from '@liftgate/domain/error-reasons/error-reason';
import type { Transaction } from 'firebase-admin/firestore';

import { requireData } from '../../database/read-documents';
import { generateDigitCode } from '../../services/generate-digit-code';
import type { Services } from '../../services/services';
import { getCommunity } from '../communities/get-community';
import { writeRideNotification } from '../rides/write-ride-notification';

/** Every match gets a code, so that switching the setting on covers rides already matched. */
export function writeBoardingCode(
  transaction: Transaction,
  { database }: Services,
  { id, communityId, riderId }: Ride,
): void {
  transaction.set(database.collection('boardingCodes').doc(id), {
    rideId: id,
    communityId,
    riderId,
    code: generateDigitCode(BOARDING_CODE_LENGTH),
    wrongCodes: [],
  });
}

/**
 * Returns why the trip cannot start, or `null`. It records a wrong code in `transaction`, so the
 * caller must commit before it throws the refusal. Reads, then writes.
 */
export async function checkBoardingCode(
  transaction: Transaction,
  services: Services,
  ride: Ride,
  enteredCode: string | undefined,
): Promise<ErrorReason | null> {
  const status = getBoardingStatus(ride, await getCommunity(services, ride.communityId));
  if (status === 'notRequired' || status === 'confirmed') return null;
  if (status === 'locked') return 'boardingCodeLocked';
  if (enteredCode === undefined) return 'boardingCodeRequired';

  const reference = services.database.collection('boardingCodes').doc(ride.id);
  const { code, wrongCodes } = requireData(await transaction.get(reference));
  if (enteredCode === code) return null;
  if (wrongCodes.includes(enteredCode)) return 'boardingCodeWrong';

  const wrongBoardingCodeCount = wrongCodes.length + 1;
  transaction.update(reference, { wrongCodes: [...wrongCodes, enteredCode] });
  transaction.update(services.database.collection('rides').doc(ride.id), {
    wrongBoardingCodeCount,
  });
  if (wrongBoardingCodeCount < MAX_WRONG_BOARDING_CODES) return 'boardingCodeWrong';

  writeRideNotification(transaction, services, ride, {
    userId: ride.riderId,
    type: 'boardingCodeLocked',
    actorId: ride.driverId,
  });
  return 'boardingCodeLocked';
}
