import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useBoardingStatus } from '../../hooks/safety/use-boarding-status';
import { useConfirmBoarding } from '../../hooks/safety/use-confirm-boarding';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { Button } from '../shared/button';
import { Notice } from '../shared/notice';
import { Stack } from '../shared/stack';
import { BoardingCodeCard } from './boarding-code-card';

/** The rider's side of boarding: the code, and the confirmation that can replace it. */
export function RiderBoarding({ ride }: { ride: Ride }) {
  const { t } = useTranslation('safety');
  const { name } = useOtherParty(ride);
  const status = useBoardingStatus(ride);
  const confirmation = useConfirmBoarding(ride);

  if (status === 'notRequired') return null;
  if (status === 'confirmed') {
    return <Notice tone="primary" message={t('boarding.confirmedForRider', { name })} />;
  }

  const isLocked = status === 'locked';
  return (
    <Stack gap="sm">
      {isLocked ? (
        <Notice
          tone="warning"
          title={t('boarding.lockedTitle')}
          message={t('boarding.lockedForRider', { name })}
        />
      ) : (
        <BoardingCodeCard ride={ride} />
      )}
      {(isLocked || ride.arrivedAt !== null) && (
        <Button
          label={isLocked ? t('boarding.confirmLocked') : t('boarding.confirm')}
          variant={isLocked ? 'primary' : 'secondary'}
          requiresNetwork
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate()}
        />
      )}
    </Stack>
  );
}
