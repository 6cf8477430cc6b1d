import { MAX_BLOCK_COUNT } from '@liftgate/domain/blocks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useUserId } from '../../contexts/session-context';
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
  const { confirm, showToast, showError } = useOverlays();
  const name = useMemberName(userId);
  const { data: rides = [] } = useUpcomingRides();

  const blocking = useMutation(
    api.blocks.blockMember.mutationOptions({
      onSuccess: () => showToast(t('blocks.blocked', { name })),
      onError: showError,
    }),
  );
  const unblocking = useMutation(
    api.blocks.unblockMember.mutationOptions({
      onSuccess: () => showToast(t('blocks.unblocked', { name })),
      onError: showError,
    }),
  );

  function describeSharedRides(): string[] {
    const sharedRides = rides.filter(({ partyIds }) => partyIds.includes(userId));
    const count = sharedRides.filter(({ status }) => status !== 'inProgress').length;
    return [
      ...(count > 0 ? [t('blocks.rides', { count })] : []),
      ...(count < sharedRides.length ? [t('blocks.trip')] : []),
    ];
  }

  async function confirmBlock() {
    const isConfirmed = await confirm({
      title: t('blocks.confirmTitle', { name }),
      message: [t('blocks.confirmMessage', { name }), ...describeSharedRides()].join('\n\n'),
      confirmLabel: t('blocks.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) blocking.mutate({ userId });
  }

  return {
    name,
    blockMember: () => void confirmBlock(),
    unblockMember: () => unblocking.mutate({ userId }),
    isPending: blocking.isPending || unblocking.isPending,
  };
}
