import { calculateBlockFee, MAX_BLOCK_COUNT } from '@liftgate/domain/blocks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useCommunity, useUserId } from '../../contexts/session-context';
import { getErrorDetails, getErrorReason } from '../../utils/error-message';
import { formatMoney } from '../../utils/format-number';
import { useLiveQuery } from '../data/use-live-query';
import { useUpcomingRides } from '../rides/use-upcoming-rides';
import { useMemberName } from '../use-member-name';

export function useBlocks() {
  return useLiveQuery({
    collection: 'blocks',
    where: [['blockerId', '==', useUserId()]],
    limit: MAX_BLOCK_COUNT,
  });
}

export function useIsBlocked(userId: string): boolean {
  return useBlocks().data?.some(({ blockedId }) => blockedId === userId) ?? false;
}

export function useBlockActions(userId: string) {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const { showConfirmation, showError, showToast } = useOverlays();
  const name = useMemberName(userId);
  const blockerId = useUserId();
  const { currency } = useCommunity().pricing;
  const { clock } = useServices();
  const { data: rides = [] } = useUpcomingRides();
  const sharedRides = rides.filter(({ partyIds }) => partyIds.includes(userId));

  const blocking = useMutation(
    api.blocks.blockMember.mutationOptions({
      onSuccess: () => showToast(t('blocks.blocked', { name })),
      onError(error) {
        if (getErrorReason(error) !== 'cancellationFeeChanged') showError(error);
        else void confirmBlock(Number(getErrorDetails(error).feeMinor));
      },
    }),
  );
  const unblocking = useMutation(
    api.blocks.unblockMember.mutationOptions({
      onSuccess: () => showToast(t('blocks.unblocked', { name })),
      onError: showError,
    }),
  );

  function describeSharedRides(fee: string | null): string[] {
    const count = sharedRides.filter(({ status }) => status !== 'inProgress').length;
    return [
      ...(count > 0 ? [t('blocks.rides', { count })] : []),
      ...(fee === null ? [] : [t('blocks.fee', { name, fee })]),
      ...(count < sharedRides.length ? [t('blocks.trip')] : []),
    ];
  }

  async function confirmBlock(feeMinor: number): Promise<void> {
    const fee = feeMinor > 0 ? formatMoney(feeMinor, currency) : null;
    const isConfirmed = await showConfirmation({
      title: t('blocks.confirmTitle', { name }),
      message: [t('blocks.confirmMessage', { name }), ...describeSharedRides(fee)].join('\n\n'),
      confirmLabel: fee === null ? t('blocks.confirm') : t('blocks.confirmWithFee', { fee }),
      isDestructive: true,
    });
    if (isConfirmed) blocking.mutate({ userId, expectedFeeMinor: feeMinor });
  }

  return {
    name,
    blockMember: () => void confirmBlock(calculateBlockFee(sharedRides, blockerId, clock.getNow())),
    unblockMember: () => unblocking.mutate({ userId }),
    isPending: blocking.isPending || unblocking.isPending,
  };
}
