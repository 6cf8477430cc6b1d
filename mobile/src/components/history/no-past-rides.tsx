import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { EmptyState } from '../shared/empty-state';

interface NoPastRidesProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoPastRides({ isFiltered, onClearFilters }: NoPastRidesProps) {
  const { t } = useTranslation('history');
  const navigation = useAppNavigation();
  const key = isFiltered ? 'noMatches' : 'empty';
  return (
    <EmptyState
      icon={isFiltered ? 'search-outline' : 'map-outline'}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{
        label: t(`${key}.action`),
        onPress: isFiltered ? onClearFilters : () => navigation.navigate('RequestRide'),
      }}
    />
  );
}
