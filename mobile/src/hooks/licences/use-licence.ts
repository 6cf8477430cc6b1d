import { findLicenceRefusal, getLicenceState } from '@liftgate/domain/driver-licence';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';
import { useToday } from '../use-today';

/** The user's licence check. `state` is `null` while it loads, and where checks are off. */
export function useLicence() {
  const { safety } = useCommunity();
  const userId = useUserId();
  const isRequired = safety.isLicenceCheckRequired;
  const query = useLiveDocument('driverLicences', isRequired ? userId : null);
  const today = useToday();
  const licence = isRequired ? query.data : undefined;

  return {
    query,
    isRequired,
    state: licence === undefined ? null : getLicenceState(licence, today),
    canDriveToday: licence === undefined || findLicenceRefusal(licence, today) === null,
  };
}
