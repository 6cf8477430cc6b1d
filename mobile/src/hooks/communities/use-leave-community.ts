import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useSession } from '../../contexts/session-context';
import { getErrorReason } from '../../utils/error-message';

type Departure = 'leave' | 'leaveSuspended' | 'close' | 'withdraw';

const PROCEDURES = {
  leave: 'leaveCommunity',
  leaveSuspended: 'leaveCommunity',
  close: 'closeCommunity',
  withdraw: 'withdrawApplication',
} as const;

/** Confirms, then withdraws the application, leaves, or closes the community as its sole member. */
export function useLeaveCommunity() {
  const { t } = useTranslation('communities');
  const { api } = useServices();
  const { membership, community } = useSession();
  const { showConfirmation, showError } = useOverlays();

  const mutation = useMutation({
    mutationFn: (departure: Departure) => api.communities[PROCEDURES[departure]].mutate(),
    onError(error) {
      // `memberCount` includes suspended members, who do not keep a community open.
      if (getErrorReason(error) === 'soleMember') void confirmDeparture('close');
      else showError(error);
    },
  });

  function getDeparture(): Departure {
    if (community) return community.memberCount === 1 ? 'close' : 'leave';
    return membership?.status === 'suspended' ? 'leaveSuspended' : 'withdraw';
  }

  async function confirmDeparture(departure: Departure): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t(`departure.${departure}.title`, { community: membership?.community.name }),
      message: t(`departure.${departure}.message`),
      confirmLabel: t(`departure.${departure}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(departure);
  }

  return {
    leaveCommunity: () => void confirmDeparture(getDeparture()),
    isPending: mutation.isPending,
  };
}
