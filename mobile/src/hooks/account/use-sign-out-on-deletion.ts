import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useUserId } from '../../contexts/session-context';
import { useMember } from '../use-member';
import { useSignOut } from '../use-sign-out';

/** Signs out when the account is deleted on any phone. Its ID token would last another hour. */
export function useSignOutOnDeletion(): void {
  const { t } = useTranslation('account');
  const { showToast } = useOverlays();
  const { mutate: signOut } = useSignOut();
  const isDeleted = Boolean(useMember(useUserId())?.deletedAt);

  useEffect(() => {
    if (!isDeleted) return;
    signOut();
    showToast(t('delete.deleted'));
  }, [isDeleted, showToast, signOut, t]);
}
