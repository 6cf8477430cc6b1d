import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { EmptyState } from '../shared/empty-state';

export function MissingRide() {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="map-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
      action={{
        label: t('detail.goHome'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
