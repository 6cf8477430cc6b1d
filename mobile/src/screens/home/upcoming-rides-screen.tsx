import { useTranslation } from 'react-i18next';

import { NoUpcomingRides } from '../../components/home/upcoming-rides';
import { RideSummaryCard } from '../../components/rides/ride-summary-card';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useUpcomingRides } from '../../hooks/rides/use-upcoming-rides';

export function UpcomingRidesScreen() {
  const { t } = useTranslation('home');
  const rides = useUpcomingRides();
  return (
    <HeaderListScreen
      hasBackButton
      title={t('upcoming.title')}
      subtitle={t('upcoming.subtitle')}
      data={rides.data}
      keyExtractor={(ride) => ride.id}
      renderItem={(ride) => <RideSummaryCard ride={ride} />}
      onEndReached={rides.loadMore}
      placeholder={
        <QueryState query={rides} skeleton={<CardSkeletons />} empty={<NoUpcomingRides />} />
      }
    />
  );
}
