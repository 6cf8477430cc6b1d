import { MAX_COMMUTES } from '@liftgate/domain/commutes';
import type { Commute } from '@liftgate/domain/documents/commute';
import { useTranslation } from 'react-i18next';

import { useHomeWaypoint } from '../../hooks/rides/use-home-waypoint';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { createCommuteDraft } from '../../utils/create-commute-draft';
import { isSameAddress } from '../../utils/is-same-address';
import { Button, type ButtonProps } from '../shared/button';
import { EmptyState } from '../shared/empty-state';
import { Notice } from '../shared/notice';
import { Text } from '../shared/text';
import { CommuteCard } from './commute-card';

function hasReturn({ origin, destination }: Commute, commutes: Commute[]): boolean {
  return commutes.some(
    (other) => isSameAddress(other.origin, destination) && isSameAddress(other.destination, origin),
  );
}

export function CommuteList({ commutes }: { commutes: Commute[] }) {
  const { t } = useTranslation('commutes');
  const navigation = useAppNavigation();
  const home = useHomeWaypoint();
  const isFull = commutes.length >= MAX_COMMUTES;
  const addAction: ButtonProps = {
    label: t('add'),
    icon: 'add',
    onPress: () => navigation.navigate('EditCommute', { draft: createCommuteDraft(home) }),
  };

  if (commutes.length === 0) {
    return (
      <EmptyState
        icon="trail-sign-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={addAction}
        isCompact
      />
    );
  }

  return (
    <>
      <Text color="textSecondary">{t('intro')}</Text>
      {commutes.map((commute) => (
        <CommuteCard
          key={commute.id}
          commute={commute}
          canAddReturn={!isFull && !hasReturn(commute, commutes)}
        />
      ))}
      {isFull ? (
        <Notice tone="info" message={t('limit', { maxCount: MAX_COMMUTES })} />
      ) : (
        <Button {...addAction} variant="secondary" />
      )}
    </>
  );
}
