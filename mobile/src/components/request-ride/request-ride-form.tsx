import { useTranslation } from 'react-i18next';

import { useRequestRide } from '../../hooks/rides/use-request-ride';
import type { RideDraft } from '../../hooks/rides/use-ride-draft';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { RouteMap } from '../rides/route-map';
import { FormFooter } from '../shared/form-footer';
import { ListGroup } from '../shared/list-row';
import { MapScreen } from '../shared/map-screen';
import { RiderPaymentNotice } from '../wallet/readiness-notices';
import { EndpointsCard } from './endpoints-card';
import { MoreOptions } from './more-options';
import { PickupTimeRow } from './pickup-time-row';
import { QuoteDetails, QuoteSummary } from './quote-summary';
import { RepeatFields } from './repeat-fields';
import { SeatsRow } from './seats-row';

const TALL_SHEET_RATIO = 0.8;

export function RequestRideForm({ initialDraft }: { initialDraft: RideDraft }) {
  const { t } = useTranslation('rides');
  const form = useRequestRide(initialDraft);
  const { draft, updateDraft, quoteState, plan } = form;
  const hasLargeText = useHasLargeText();
  const polyline = 'quote' in quoteState ? quoteState.quote?.polyline : undefined;

  return (
    <MapScreen
      map={<RouteMap pickup={draft.pickup} destination={draft.destination} polyline={polyline} />}
      maxSheetRatio={plan || hasLargeText ? TALL_SHEET_RATIO : undefined}
      footer={
        <FormFooter
          label={t('request.submit')}
          isDisabled={!form.canSubmit}
          isLoading={form.isSubmitting}
          onPress={form.submitRequest}
          error={form.submitError}
        >
          {!hasLargeText && <RiderPaymentNotice />}
          <QuoteSummary state={quoteState} isRepeating={plan !== null} />
        </FormFooter>
      }
    >
      {hasLargeText && <RiderPaymentNotice />}
      <EndpointsCard draft={draft} onPick={form.pickEndpoint} onSwap={form.swapEndpoints} />
      <ListGroup>
        <PickupTimeRow
          value={draft.scheduledAt}
          isRepeating={plan !== null}
          onChange={(scheduledAt) => updateDraft({ scheduledAt })}
        />
        <SeatsRow
          value={draft.seats}
          isForSomeoneElse={draft.passenger !== null}
          onChange={(seats) => updateDraft({ seats })}
        />
        <RepeatFields
          draft={draft}
          plan={plan}
          firstDates={form.firstDates}
          onChange={updateDraft}
        />
      </ListGroup>
      <MoreOptions draft={draft} onChange={updateDraft} />
      <QuoteDetails state={quoteState} />
    </MapScreen>
  );
}
