import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { EmptyState } from '../shared/empty-state';

export function MissingSeries() {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="repeat"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{
        label: t('missing.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
