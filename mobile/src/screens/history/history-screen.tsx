import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPastRides } from '../../components/history/no-past-rides';
import { PastRideItem } from '../../components/history/past-ride-item';
import { RideFilterChips } from '../../components/history/ride-filter-chips';
import { NotificationBell } from '../../components/notifications/notification-bell';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { NO_FILTERS, usePastRides } from '../../hooks/history/use-past-rides';

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const [filters, setFilters] = useState(NO_FILTERS);
  const rides = usePastRides(filters);

  const emptyState = (
    <NoPastRides
      isFiltered={filters.role !== null || filters.range !== null}
      onClearFilters={() => setFilters(NO_FILTERS)}
    />
  );

  return (
    <HeaderListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      headerRight={<NotificationBell />}
      data={rides.data}
      keyExtractor={(ride) => ride.id}
      renderItem={(ride, index) => (
        <PastRideItem ride={ride} previousRide={rides.data?.[index - 1]} />
      )}
      onEndReached={rides.loadMore}
      placeholder={<QueryState query={rides} skeleton={<CardSkeletons />} empty={emptyState} />}
    >
      <RideFilterChips filters={filters} onChange={setFilters} />
    </HeaderListScreen>
  );
}
