import { useTranslation } from 'react-i18next';

import { useUpcomingRides } from '../../hooks/rides/use-upcoming-rides';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { collapseSeries } from '../../utils/collapse-series';
import { RideSummaryCard } from '../rides/ride-summary-card';
import { EmptyState } from '../shared/empty-state';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { CardSkeletons } from '../shared/skeleton';

const MAX_SHOWN_COUNT = 3;

export function UpcomingRides() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const rides = useUpcomingRides();
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    accessibilityLabel: t('upcoming.seeAllLabel'),
    onPress: () => navigation.navigate('UpcomingRides'),
  };

  return (
    <>
      <SectionHeading
        title={t('upcoming.title')}
        action={rides.data?.length ? seeAllAction : undefined}
      />
      <QueryState
        query={rides}
        isCompact
        skeleton={<CardSkeletons count={1} />}
        empty={<NoUpcomingRides isCompact />}
      >
        {(upcomingRides) =>
          collapseSeries(upcomingRides)
            .slice(0, MAX_SHOWN_COUNT)
            .map((ride) => <RideSummaryCard key={ride.id} ride={ride} />)
        }
      </QueryState>
    </>
  );
}

export function NoUpcomingRides({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="calendar-outline"
      title={t('upcoming.emptyTitle')}
      message={t('upcoming.emptyMessage')}
      action={{
        label: t('upcoming.emptyAction'),
        onPress: () => navigation.navigate('RequestRide'),
      }}
    />
  );
}
