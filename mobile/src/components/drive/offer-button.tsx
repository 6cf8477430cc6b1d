import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useOfferActions } from '../../hooks/drive/use-offer-actions';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useMemberName } from '../../hooks/use-member-name';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';

interface OfferButtonProps {
  request: OpenRequest;
  isOffered: boolean;
  canOffer: boolean;
  variant?: 'primary' | 'tonal';
}

/** Sends or withdraws the user's offer for one ride. */
export function OfferButton({ request, isOffered, canOffer, variant }: OfferButtonProps) {
  const { t } = useTranslation('drive');
  const time = useRideTimeFormatter()(request.scheduledAt);
  const name = useMemberName(request.riderId);
  const { sendOffer, withdrawOffer, isPending } = useOfferActions(request.id, name);
  return (
    <Button
      label={isOffered ? t('withdraw') : t('offer')}
      accessibilityLabel={t(isOffered ? 'withdrawLabel' : 'offerLabel', { name, time })}
      variant={isOffered ? 'secondary' : variant}
      size="small"
      requiresNetwork
      isDisabled={!isOffered && !canOffer}
      isLoading={isPending}
      onPress={isOffered ? withdrawOffer : sendOffer}
    />
  );
}

interface SeriesOfferButtonProps {
  seriesId: string;
  riderId: string;
  isOffered: boolean;
}

/** Opens the series, where the driver chooses between one date and regular days. */
export function SeriesOfferButton({ seriesId, riderId, isOffered }: SeriesOfferButtonProps) {
  const { t } = useTranslation(['series', 'drive']);
  const navigation = useAppNavigation();
  const name = useMemberName(riderId);
  return (
    <Button
      label={isOffered ? t('drive.viewOffer') : t('drive:offer')}
      accessibilityLabel={t(isOffered ? 'drive.viewOfferLabel' : 'drive.offerLabel', { name })}
      variant={isOffered ? 'secondary' : 'primary'}
      size="small"
      onPress={() => navigation.navigate('DriveSeries', { seriesId })}
    />
  );
}
