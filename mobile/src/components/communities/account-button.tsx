import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconButton } from '../shared/icon-button';

/** Leads a user without a Profile tab to sign-out, data export and account deletion. */
export function AccountButton() {
  const { t } = useTranslation('communities');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="person-outline"
      variant="onHeader"
      label={t('account')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
