import type { Ride } from '@liftgate/domain/documents/ride';
import type { TripPhase } from '@liftgate/domain/tracking';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '../../hooks/chat/use-unread-message-count';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useCallOtherParty } from '../../hooks/tracking/use-call-other-party';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useSharingConsent } from '../../hooks/tracking/use-sharing-consent';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatMoney } from '../../utils/format-number';
import { CancelRideButton } from '../rides/cancel-ride-button';
import { ContactButtons } from '../rides/contact-buttons';
import { MemberRow } from '../rides/member-row';
import { RideProgress } from '../rides/ride-progress';
import { PassengerCard } from '../safety/passenger-card';
import { Card } from '../shared/card';
import { IconButton } from '../shared/icon-button';
import { Notice } from '../shared/notice';
import { Row } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { DriverEstimate } from './trip-estimate';
import { TripHeadline } from './trip-headline';

export function DriverSheet({ ride, phase }: { ride: Ride; phase: TripPhase }) {
  const { t } = useTranslation(['tracking', 'common', 'rides']);
  const navigation = useAppNavigation();
  const formatRideTime = useRideTimeFormatter();
  const { name } = useOtherParty(ride);
  const { blocker, isSharingEnabled } = useSharingConsent(ride.id, name);
  const callRider = useCallOtherParty(ride);
  const unreadCount = useUnreadMessageCount(ride.id);
  const isCompact = useIsCompact();
  const fareBadge = (
    <StatusTag label={formatMoney(ride.contributionMinor, ride.currency)} isLarge />
  );

  const contactIcons = (
    <Row gap="sm">
      <IconButton
        icon="chatbubble-outline"
        label={t('chatWith', { name })}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Chat', { rideId: ride.id })}
      />
      {callRider && (
        <IconButton icon="call-outline" label={t('callPerson', { name })} onPress={callRider} />
      )}
    </Row>
  );

  return (
    <>
      {phase === 'scheduled' ? (
        <TripHeadline
          title={formatRideTime(ride.scheduledAt)}
          subtitle={t('driver.pickUpAt', { address: ride.pickup.address })}
          badge={fareBadge}
        />
      ) : (
        <DriverEstimate
          ride={ride}
          name={name}
          badge={fareBadge}
          isSharing={isSharingEnabled && !blocker}
        />
      )}
      <RideProgress status={ride.status} />
      <PassengerCard passenger={ride.passenger} isAwaitingPickup={phase !== 'toDestination'} />
      <Card>
        <MemberRow
          userId={ride.riderId}
          detail={t('common:seats', { count: ride.seats })}
          trailing={isCompact ? <ContactButtons ride={ride} /> : contactIcons}
        />
      </Card>
      {ride.note !== '' && phase !== 'toDestination' && (
        <Notice icon="reader-outline" title={t('rides:note.fromRider')} message={ride.note} />
      )}
      <CancelRideButton ride={ride} />
    </>
  );
}
