import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import { useUpcomingRides } from '../../hooks/rides/use-upcoming-rides';
import { useMember } from '../../hooks/use-member';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { collapseSeries } from '../../utils/collapse-series';
import { RideSummaryCard } from '../rides/ride-summary-card';
import { EmptyState } from '../shared/empty-state';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { CardSkeletons } from '../shared/skeleton';
import { FirstRideSteps } from './first-ride-steps';

const MAX_SHOWN_COUNT = 3;

/** `children` follow the next ride, so that no prompt pushes it out of sight. */
export function UpcomingRides({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const rides = useUpcomingRides();
  const isNewMember = useMember(useUserId())?.rideCount === 0;
  const [nextRide, ...laterRides] = collapseSeries(rides.data ?? []).slice(0, MAX_SHOWN_COUNT);
  const isEmpty = rides.data?.length === 0;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    accessibilityLabel: t('upcoming.seeAllLabel'),
    onPress: () => navigation.navigate('UpcomingRides'),
  };

  return (
    <>
      {!isEmpty && (
        <>
          <SectionHeading title={t('upcoming.title')} action={nextRide && seeAllAction} />
          <QueryState query={rides} isCompact skeleton={<CardSkeletons count={1} />}>
            {() => nextRide && <RideSummaryCard ride={nextRide} />}
          </QueryState>
        </>
      )}
      {children}
      {isEmpty && (isNewMember ? <FirstRideSteps /> : <NoUpcomingRides isCompact />)}
      {laterRides.length > 0 && <SectionHeading title={t('upcoming.later')} />}
      {laterRides.map((ride) => (
        <RideSummaryCard key={ride.id} ride={ride} />
      ))}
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
