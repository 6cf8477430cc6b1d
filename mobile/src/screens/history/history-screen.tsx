import type { Ride } from '@liftgate/domain/documents/ride';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPastRides } from '../../components/history/no-past-rides';
import { PastRideItem } from '../../components/history/past-ride-item';
import { RideFilterChips } from '../../components/history/ride-filter-chips';
import { NotificationBell } from '../../components/notifications/notification-bell';
import { ArrangementCard, SeriesCard } from '../../components/series/series-cards';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { QueryState } from '../../components/shared/query-state';
import { SegmentedControl } from '../../components/shared/segmented-control';
import { CardSkeletons } from '../../components/shared/skeleton';
import { NO_FILTERS, usePastRides } from '../../hooks/history/use-past-rides';
import { type SeriesEntry, useSeriesHistory } from '../../hooks/history/use-series-history';

const TABS = ['rides', 'series'] as const;

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [tab, setTab] = useState<(typeof TABS)[number]>('rides');
  const rides = usePastRides(filters, tab === 'rides');
  const series = useSeriesHistory(filters, tab === 'series');
  const list = tab === 'rides' ? rides : series;

  function renderItem(item: Ride | SeriesEntry, index: number) {
    if ('request' in item) return <ArrangementCard offer={item} />;
    if ('pauses' in item) return <SeriesCard series={item} />;
    return <PastRideItem ride={item} previousRide={rides.data?.[index - 1]} />;
  }

  const emptyState = (
    <NoPastRides
      isRepeating={tab === 'series'}
      isFiltered={filters.role !== null || filters.range !== null}
      onClearFilters={() => setFilters(NO_FILTERS)}
    />
  );

  return (
    <HeaderListScreen<Ride | SeriesEntry>
      title={t('title')}
      subtitle={t('subtitle')}
      headerRight={<NotificationBell />}
      data={list.data}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onEndReached={list.loadMore}
      placeholder={
        <QueryState<unknown[]> query={list} skeleton={<CardSkeletons />} empty={emptyState} />
      }
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <RideFilterChips filters={filters} onChange={setFilters} />
    </HeaderListScreen>
  );
}
