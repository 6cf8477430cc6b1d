import type { Ride } from '@liftgate/domain/documents/ride';
import { isDropOffConfirmed } from '@liftgate/domain/tracking';
import { useTranslation } from 'react-i18next';

import { useCommunity, useUserId } from '../../contexts/session-context';
import { useCanRate } from '../../hooks/ratings/use-can-rate';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatTime } from '../../utils/format-time';
import { getPassengerWording } from '../../utils/passenger-wording';
import { Button, type ButtonProps } from '../shared/button';
import { Stack } from '../shared/stack';
import { PaymentStatus } from '../wallet/payment-status';
import { TripHeadline } from './trip-headline';

/** For a ride with no car to follow: it has ended, or a link led here before it was matched. */
export function EndedSheet({ ride }: { ride: Ride }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { timeZone } = useCommunity();
  const { name, isUserDriving } = useOtherParty(ride);
  const canRate = useCanRate(ride);
  const { id: rideId, status, replacedByRideId } = ride;

  function describeCancellation() {
    if (ride.cancelledBy === null) return t('ended.cancelledByServer');
    return ride.cancelledBy === userId
      ? t('ended.cancelledByYou')
      : t('ended.cancelledByOther', { name });
  }

  function describeOutcome() {
    if (status === 'open') return { title: t('ended.open'), subtitle: t('ended.openMessage') };
    if (status === 'expired')
      return { title: t('ended.expired'), subtitle: t('ended.expiredMessage') };
    if (status === 'cancelled')
      return { title: t('ended.cancelled'), subtitle: describeCancellation() };
    const wording = getPassengerWording(ride);
    if (ride.passenger && !isUserDriving && !isDropOffConfirmed(ride)) {
      return {
        title: t('ended.unconfirmed'),
        subtitle: t('ended.unconfirmedMessage', { passenger: ride.passenger.name }),
      };
    }
    return {
      title: isUserDriving ? t('ended.driverCompleted') : t('ended.riderCompleted', wording),
      subtitle: t('ended.completedAt', {
        time: formatTime(ride.endedAt ?? ride.scheduledAt, timeZone),
      }),
    };
  }

  function getMainAction(): ButtonProps | null {
    if (canRate) {
      return {
        label: t('ended.rate', { name }),
        icon: 'star-outline',
        onPress: () => navigation.navigate('Rate', { rideId }),
      };
    }
    if (isUserDriving || status === 'open' || status === 'completed') return null;
    if (replacedByRideId) {
      return {
        label: t('ended.viewReplacement'),
        onPress: () => navigation.replace('RideDetail', { rideId: replacedByRideId }),
      };
    }
    return {
      label: t('ended.requestAgain'),
      onPress: () => navigation.replace('RequestRide', { copyRideId: rideId }),
    };
  }

  const mainAction = getMainAction();
  return (
    <>
      <TripHeadline {...describeOutcome()} />
      <PaymentStatus ride={ride} />
      <Stack gap="sm">
        {mainAction && <Button {...mainAction} />}
        <Button
          label={t('rideDetails')}
          variant="secondary"
          onPress={() => navigation.popTo('RideDetail', { rideId })}
        />
      </Stack>
    </>
  );
}
