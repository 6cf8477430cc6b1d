import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { getErrorMessage, getErrorReason } from '../../utils/error-message';
import { Notice } from '../shared/notice';

/** Explains a refused deletion, and links to where the user can remove the cause. */
export function DeletionErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation('account');
  const { community } = useSession();
  const navigation = useAppNavigation();

  function getAction() {
    // Only an approved member's stack has these routes.
    if (!community) return undefined;
    switch (getErrorReason(error)) {
      case 'deletionBlockedByRide':
        return {
          label: t('delete.openRides'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        };
      case 'lastAdmin':
        return { label: t('delete.openAdmin'), onPress: () => navigation.navigate('Admin') };
      default:
        return undefined;
    }
  }

  return <Notice tone="error" message={getErrorMessage(error)} action={getAction()} />;
}
