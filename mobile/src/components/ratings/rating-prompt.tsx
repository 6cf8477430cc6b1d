import type { Ride } from '@liftgate/domain/documents/ride';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useUserId } from '../../contexts/session-context';
import { useUnratedRide } from '../../hooks/ratings/use-unrated-ride';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useMember } from '../../hooks/use-member';
import { useMemberName } from '../../hooks/use-member-name';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { Avatar } from '../shared/avatar';
import { Card } from '../shared/card';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { StarInput } from './star-input';

/** Prompts for a rating of the newest unrated ride. Pressing a star opens Rate with it chosen. */
export function RatingPrompt() {
  const ride = useUnratedRide();
  return ride && <RidePrompt ride={ride} />;
}

function RidePrompt({ ride }: { ride: Ride }) {
  const { t } = useTranslation('ratings');
  const navigation = useAppNavigation();
  const formatRideTime = useRideTimeFormatter();
  const otherPartyId = getOtherPartyId(ride, useUserId());
  const member = useMember(otherPartyId);
  const name = useMemberName(otherPartyId);

  return (
    <Card style={{ gap: spacing.xs, paddingBottom: spacing.sm }}>
      <Row>
        <Avatar name={member?.name ?? null} photoUrl={member?.photoUrl} size="small" />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t('question', { name })}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(formatRideTime(ride.scheduledAt), ride.destination.publicName)}
          </Text>
        </Stack>
      </Row>
      <StarInput
        value={0}
        size={28}
        onChange={(stars) => navigation.navigate('Rate', { rideId: ride.id, stars })}
      />
    </Card>
  );
}
