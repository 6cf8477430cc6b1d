import type { Ride } from '@liftgate/domain/documents/ride';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { getFirstName } from '../../utils/format-text';
import { useMember } from '../use-member';

/** `name` is a first name, or the person's role while their profile is loading or unreadable. */
export function useOtherParty(ride: Ride) {
  const { t } = useTranslation('tracking');
  const userId = useUserId();
  const isUserDriving = ride.driverId === userId;
  const member = useMember(getOtherPartyId(ride, userId));
  const role = isUserDriving ? t('yourRider') : t('yourDriver');
  return { isUserDriving, member, name: member ? getFirstName(member.name) : role };
}
