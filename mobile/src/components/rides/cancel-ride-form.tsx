import type { Ride } from '@liftgate/domain/documents/ride';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import { canTransition } from '@liftgate/domain/ride-status';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useCancelRide } from '../../hooks/rides/use-cancel-ride';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useMemberName } from '../../hooks/use-member-name';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatMoney } from '../../utils/format-number';
import { Button } from '../shared/button';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { EmptyState } from '../shared/empty-state';
import { FieldError } from '../shared/field-error';
import { FormScreen } from '../shared/form-screen';
import { ErrorNotice, Notice } from '../shared/notice';
import { RadioOptions } from '../shared/radio-options';
import { RouteEndpoints } from '../shared/route-endpoints';
import { SectionHeading } from '../shared/section-heading';
import { Text } from '../shared/text';

export function CancelRideForm({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const formatRideTime = useRideTimeFormatter();
  const name = useMemberName(getOtherPartyId(ride, useUserId()));
  const form = useCancelRide(ride);
  const title = ride.driverId ? t('detail.cancelRide') : t('detail.cancelRequest');
  const fee = form.feeMinor > 0 ? formatMoney(form.feeMinor, ride.currency) : null;

  // The user's own cancellation can reach the listener before its response arrives.
  if (!canTransition(ride.status, 'cancelled') && !form.isCancelling) {
    return (
      <FormScreen title={title}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('cancel.tooLateTitle')}
          message={t('cancel.tooLateMessage')}
          action={{
            label: t('cancel.viewRide'),
            onPress: () => navigation.popTo('RideDetail', { rideId: ride.id }),
          }}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      title={title}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <FieldError message={form.isReasonMissing ? t('cancel.reasonRequired') : null} />
          <Button
            label={fee ? t('cancel.submitWithFee', { fee }) : t('cancel.submit')}
            variant="destructive"
            requiresNetwork
            isLoading={form.isCancelling}
            onPress={form.cancelRide}
          />
          <Button
            label={t('cancel.keep')}
            variant="text"
            size="small"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      {fee ? (
        <Notice
          tone="warning"
          title={t('cancel.feeTitle', { fee })}
          message={t('cancel.feeMessage', { name })}
        />
      ) : (
        <Notice
          tone="primary"
          title={t('cancel.freeTitle')}
          message={ride.driverId ? t('cancel.freeMatched', { name }) : t('cancel.freeOpen')}
        />
      )}
      <Card>
        <Text variant="button">{formatRideTime(ride.scheduledAt)}</Text>
        <RouteEndpoints pickup={ride.pickup.address} destination={ride.destination.address} />
        {ride.seriesId !== null && (
          <DetailLine icon="repeat-outline" text={t('cancel.seriesNote')} />
        )}
      </Card>
      <SectionHeading title={t('cancel.reason')} />
      <RadioOptions
        label={t('cancel.reason')}
        options={form.reasons.map((reason) => ({ value: reason, label: t(`reasons.${reason}`) }))}
        value={form.reason}
        onChange={form.setReason}
      />
    </FormScreen>
  );
}
