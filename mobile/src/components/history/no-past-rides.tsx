import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { EmptyState } from '../shared/empty-state';

interface NoPastRidesProps {
  isRepeating: boolean;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoPastRides({ isRepeating, isFiltered, onClearFilters }: NoPastRidesProps) {
  const { t } = useTranslation('history');
  const navigation = useAppNavigation();
  const emptyKey = isRepeating ? 'noSeries' : 'empty';
  const emptyIcon = isRepeating ? 'repeat' : 'map-outline';
  const key = isFiltered ? 'noMatches' : emptyKey;
  return (
    <EmptyState
      icon={isFiltered ? 'search-outline' : emptyIcon}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{
        label: t(`${key}.action`),
        onPress: isFiltered ? onClearFilters : () => navigation.navigate('RequestRide'),
      }}
    />
  );
}
