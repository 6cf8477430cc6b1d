import type { Ride } from '@liftgate/domain/documents/ride';
import { isCancelledOrExpired } from '@liftgate/domain/ride-status';
import { useTranslation } from 'react-i18next';

import { useCanRate } from '../../hooks/ratings/use-can-rate';
import { useOwnRatings } from '../../hooks/ratings/use-own-ratings';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Chip } from '../shared/chip';
import { Row } from '../shared/stack';
import { TrustPrompt } from '../trusted-drivers/trust-prompt';

/** What the rider can start from a ride that is going ahead or took place. */
export function RiderShortcuts({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const canRate = useCanRate(ride);
  const rating = useOwnRatings(ride.status === 'completed' ? [ride.id] : []).data?.[0];
  if (isCancelledOrExpired(ride.status)) return null;

  return (
    <>
      {rating && <TrustPrompt driverId={rating.toId} stars={rating.stars} />}
      <Row gap="sm" wrap>
        <Chip
          icon="return-down-back-outline"
          label={t('detail.addReturn')}
          onPress={() =>
            navigation.navigate('RequestRide', { copyRideId: ride.id, isReturn: true })
          }
        />
        {/* Once the ride is rated, this is the screen's main action. */}
        {canRate && (
          <Chip
            icon="refresh-outline"
            label={t('detail.bookAgain')}
            onPress={() => navigation.navigate('RequestRide', { copyRideId: ride.id })}
          />
        )}
      </Row>
    </>
  );
}
