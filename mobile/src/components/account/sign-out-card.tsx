import { useTranslation } from 'react-i18next';

import { useUserDetails } from '../../contexts/session-context';
import { useSignOut } from '../../hooks/use-sign-out';
import { ListGroup, ListRow } from '../shared/list-row';
import { useOverlays } from '../shared/overlay-provider';

export function SignOutCard() {
  const { t } = useTranslation('account');
  const { email } = useUserDetails();
  const { showConfirmation, showError } = useOverlays();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await showConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) signOut.mutate(undefined, { onError: showError });
  }

  return (
    <ListGroup>
      <ListRow icon="mail-outline" title={email} subtitle={t('signedInAs')} />
      <ListRow
        icon="log-out-outline"
        title={t('signOut.label')}
        onPress={() => void confirmSignOut()}
        isDisabled={signOut.isPending}
      />
    </ListGroup>
  );
}
