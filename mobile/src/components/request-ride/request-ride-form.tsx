import { MAX_RIDE_SEATS, MIN_RIDE_SEATS } from '@liftgate/domain/ride-rules';
import { useTranslation } from 'react-i18next';

import { useRequestRide } from '../../hooks/rides/use-request-ride';
import type { RideDraft } from '../../hooks/rides/use-ride-draft';
import { RouteMap } from '../rides/route-map';
import { Button } from '../shared/button';
import { ListGroup, ListRow } from '../shared/list-row';
import { MapScreen } from '../shared/map-screen';
import { ErrorNotice } from '../shared/notice';
import { Stepper } from '../shared/stepper';
import { RiderPaymentNotice } from '../wallet/readiness-notices';
import { EndpointsCard } from './endpoints-card';
import { NoteRow } from './note-row';
import { PickupTimeRow } from './pickup-time-row';
import { QuoteSummary } from './quote-summary';

export function RequestRideForm({ initialDraft }: { initialDraft: RideDraft }) {
  const { t } = useTranslation('rides');
  const form = useRequestRide(initialDraft);
  const { draft, updateDraft, quoteState } = form;
  const polyline = 'quote' in quoteState ? quoteState.quote?.polyline : undefined;

  return (
    <MapScreen
      map={<RouteMap pickup={draft.pickup} destination={draft.destination} polyline={polyline} />}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <RiderPaymentNotice />
          <QuoteSummary state={quoteState} />
          <Button
            label={t('request.submit')}
            requiresNetwork
            isDisabled={!form.canSubmit}
            isLoading={form.isSubmitting}
            onPress={form.submitRequest}
          />
        </>
      }
    >
      <EndpointsCard draft={draft} onPick={form.pickEndpoint} onSwap={form.swapEndpoints} />
      <ListGroup>
        <PickupTimeRow
          value={draft.scheduledAt}
          onChange={(scheduledAt) => updateDraft({ scheduledAt })}
        />
        <ListRow
          icon="people-outline"
          title={t('request.seats')}
          subtitle={t('request.seatsHint')}
          trailing={
            <Stepper
              label={t('request.seatsQuantity')}
              value={draft.seats}
              min={MIN_RIDE_SEATS}
              max={MAX_RIDE_SEATS}
              onChange={(seats) => updateDraft({ seats })}
            />
          }
        />
        <NoteRow value={draft.note} onChange={(note) => updateDraft({ note })} />
      </ListGroup>
    </MapScreen>
  );
}
