import type { Ride } from '@liftgate/domain/documents/ride';
import { calculateCancellationFee } from '@liftgate/domain/ride-rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useUserId } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useRideTimeFormatter } from '../rides/use-ride-time-formatter';
import { useMemberName } from '../use-member-name';

/** Cancels one occurrence. One that would cost a fee goes through the Cancel screen. */
export function useSkipRide(ride: Ride) {
  const { t } = useTranslation('series');
  const api = useApi();
  const { clock } = useServices();
  const userId = useUserId();
  const navigation = useAppNavigation();
  const { showConfirmation, showError, showToast } = useOverlays();
  const time = useRideTimeFormatter()(ride.scheduledAt);
  const name = useMemberName(ride.riderId);
  const cancellation = useMutation(
    api.rides.cancelRide.mutationOptions({
      onSuccess: () => showToast(t('rides.skipDone')),
      onError: showError,
    }),
  );

  async function skipRide() {
    if (calculateCancellationFee(ride, userId, clock.getNow()) > 0) {
      return navigation.navigate('CancelRide', { rideId: ride.id });
    }
    const isRider = userId === ride.riderId;
    const isConfirmed = await showConfirmation({
      title: t('rides.skipTitle'),
      message: isRider ? t('rides.skipAsRider', { time }) : t('rides.skipAsDriver', { time, name }),
      confirmLabel: t('rides.skipConfirm'),
      cancelLabel: t('rides.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ rideId: ride.id, reason: 'plansChanged' });
  }

  return { skipRide, isSkipping: cancellation.isPending };
}
