import type { Offer, OpenRequest } from '@liftgate/domain/documents/ride';
import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestOrderBar } from '../../components/commutes/request-order-bar';
import { NextDriveNotice } from '../../components/drive/next-drive-notice';
import { RequestCard } from '../../components/drive/request-card';
import { SentOfferCard } from '../../components/drive/sent-offer-card';
import { VehicleNotice } from '../../components/drive/vehicle-notice';
import { LicenceNotice } from '../../components/licences/licence-notice';
import { NotificationBell } from '../../components/notifications/notification-bell';
import { ArrangementCard } from '../../components/series/series-cards';
import { EmptyState } from '../../components/shared/empty-state';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { QueryState } from '../../components/shared/query-state';
import { SegmentedControl } from '../../components/shared/segmented-control';
import { CardSkeletons } from '../../components/shared/skeleton';
import { PayoutAccountNotice } from '../../components/wallet/readiness-notices';
import { useRequestOrder } from '../../hooks/commutes/use-request-order';
import { useDriverOffers, useHasPendingOffer } from '../../hooks/drive/use-driver-offers';
import { useDriverReadiness } from '../../hooks/drive/use-driver-readiness';
import { useOpenRequests } from '../../hooks/drive/use-open-requests';
import { useAppNavigation } from '../../navigation/use-app-navigation';

type DriveItem = OpenRequest | Offer | SeriesOffer;

const TABS = ['requests', 'offers'] as const;

export function DriveScreen() {
  const { t } = useTranslation('drive');
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('requests');
  const requests = useOpenRequests();
  const requestOrder = useRequestOrder(requests.data);
  const offers = useDriverOffers(tab === 'offers');
  const hasPendingOffer = useHasPendingOffer();
  const { canOffer, findConflictTime } = useDriverReadiness();

  const list = tab === 'requests' ? { ...requests, data: requestOrder.requests } : offers;
  const riderCount = new Set(requests.data?.map((request) => request.riderId)).size;

  // The keys stop a recycled row from inheriting another request's pending mutation.
  function renderItem(item: DriveItem) {
    if ('weekdays' in item) return <ArrangementCard offer={item} />;
    if ('request' in item) return <SentOfferCard key={item.id} offer={item} />;
    return (
      <RequestCard
        key={item.id}
        request={item}
        offerStatus={hasPendingOffer(item) ? 'pending' : null}
        canOffer={canOffer}
        representsSeries
        detourMin={requestOrder.getDetourMin(item)}
        conflictTime={findConflictTime(item)}
      />
    );
  }

  const emptyState =
    tab === 'requests' ? (
      <EmptyState
        icon="car-outline"
        title={t('noRequests.title')}
        message={t('noRequests.message')}
        action={{
          label: t('noRequests.action'),
          variant: 'tonal',
          onPress: () => navigation.navigate('RequestRide'),
        }}
      />
    ) : (
      <EmptyState
        icon="hand-left-outline"
        title={t('noOffers.title')}
        message={t('noOffers.message')}
        action={{ label: t('noOffers.action'), onPress: () => setTab('requests') }}
      />
    );

  return (
    <HeaderListScreen<DriveItem>
      title={t('title')}
      subtitle={riderCount > 0 ? t('riderCount', { count: riderCount }) : t('subtitle')}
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
      {tab === 'requests' && <NextDriveNotice />}
      <VehicleNotice />
      <PayoutAccountNotice />
      <LicenceNotice />
      {tab === 'requests' && <RequestOrderBar state={requestOrder} />}
    </HeaderListScreen>
  );
}
