import type { Ride } from '@liftgate/domain/documents/ride';
import type { TripPhase } from '@liftgate/domain/tracking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnreadMessageCount } from '../../hooks/chat/use-unread-message-count';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useCallOtherParty } from '../../hooks/tracking/use-call-other-party';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatVehicle } from '../../utils/format-vehicle';
import { LicencePlate } from '../rides/licence-plate';
import { MemberRow } from '../rides/member-row';
import { RideProgress } from '../rides/ride-progress';
import { Button } from '../shared/button';
import { Card } from '../shared/card';
import { Notice } from '../shared/notice';
import { Row } from '../shared/stack';
import { CancelRideButton } from './cancel-ride-button';
import { RiderEstimate } from './trip-estimate';
import { TripHeadline } from './trip-headline';

export function RiderSheet({ ride, phase }: { ride: Ride; phase: TripPhase }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const formatRideTime = useRideTimeFormatter();
  const { name } = useOtherParty(ride);
  const callDriver = useCallOtherParty(ride);
  const unreadCount = useUnreadMessageCount(ride.id);
  const { driverId, vehicle } = ride;

  return (
    <>
      {phase === 'scheduled' ? (
        <TripHeadline
          title={formatRideTime(ride.scheduledAt)}
          subtitle={t('rider.scheduled', { name })}
        />
      ) : (
        <RiderEstimate ride={ride} name={name} />
      )}
      <RideProgress status={ride.status} />
      {driverId && vehicle && (
        <Card>
          <MemberRow
            userId={driverId}
            detail={formatVehicle(vehicle)}
            trailing={<LicencePlate plate={vehicle.plate} />}
          />
        </Card>
      )}
      {phase === 'atPickup' && vehicle && (
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          message={t('rider.checkPlate', { plate: vehicle.plate })}
        />
      )}
      <Row>
        <Button
          label={unreadCount > 0 ? t('chatUnread', { count: unreadCount }) : t('chat')}
          icon="chatbubble-outline"
          variant="tonal"
          style={styles.action}
          onPress={() => navigation.navigate('Chat', { rideId: ride.id })}
        />
        {callDriver && (
          <Button
            label={t('call')}
            icon="call-outline"
            variant="tonal"
            style={styles.action}
            onPress={callDriver}
          />
        )}
      </Row>
      <CancelRideButton ride={ride} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
