import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useUserId } from '../../contexts/session-context';
import { useMemberName } from '../use-member-name';

/** What either party can do with a regular offer. Only the rider can accept it. */
export function useSeriesOfferActions(offer: SeriesOffer) {
  const { t } = useTranslation('series');
  const api = useApi();
  const { showConfirmation, showError, showToast } = useOverlays();
  const { seriesId, driverId, createdAt } = offer;
  const isRider = useUserId() === offer.riderId;
  const name = useMemberName(isRider ? driverId : offer.riderId);
  const acceptance = useMutation(
    api.seriesOffers.acceptSeriesOffer.mutationOptions({
      onSuccess: () => showToast(t('drivers.accepted', { name })),
      onError: showError,
    }),
  );
  const closure = useMutation(
    api.seriesOffers.endSeriesOffer.mutationOptions({ onError: showError }),
  );

  async function endArrangement() {
    const isConfirmed = await showConfirmation({
      title: t('arrangement.endTitle', { name }),
      message: t('arrangement.endMessage'),
      confirmLabel: t('arrangement.end'),
      cancelLabel: t('rides.keep'),
      isDestructive: true,
    });
    if (isConfirmed) closure.mutate({ seriesId, driverId });
  }

  return {
    otherPartyName: name,
    acceptOffer: () => acceptance.mutate({ seriesId, driverId, createdAt }),
    /** Declines a pending offer as the rider, or withdraws it as the driver. */
    closeOffer: () => closure.mutate({ seriesId, driverId }),
    endArrangement,
    isAccepting: acceptance.isPending,
    isClosing: closure.isPending,
  };
}
