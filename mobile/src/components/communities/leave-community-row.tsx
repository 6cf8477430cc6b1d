import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useLeaveCommunity } from '../../hooks/communities/use-leave-community';
import { useIsOnline } from '../../hooks/use-is-online';
import { ListRow } from '../shared/list-row';

/** For an approved member. Everyone else leaves from the Pending screen. */
export function LeaveCommunityRow() {
  const { t } = useTranslation('communities');
  const isOnline = useIsOnline();
  const { leaveCommunity, isPending } = useLeaveCommunity();
  return (
    <ListRow
      icon="exit-outline"
      tone="error"
      title={t('pending.leave')}
      subtitle={useCommunity().name}
      isDisabled={isPending || !isOnline}
      onPress={leaveCommunity}
    />
  );
}
