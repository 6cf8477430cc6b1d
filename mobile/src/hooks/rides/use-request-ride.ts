import { passengerSchema } from '@liftgate/domain/passenger';
import { MAX_RIDE_NOTE_LENGTH } from '@liftgate/domain/ride-rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useSeriesPlan } from '../series/use-series-plan';
import { useDiscardGuard } from '../use-discard-guard';
import { usePaymentReadiness } from '../wallet/use-payment-readiness';
import { useQuote, useQuoteRefresh } from './use-quote';
import { useRideDraft, type RideDraft } from './use-ride-draft';

/** The state of the Request ride form. */
export function useRequestRide(initialDraft: RideDraft) {
  const api = useApi();
  const navigation = useAppNavigation();
  // One id for the life of the form, so that a retry after a timeout creates no second ride.
  const [requestId] = useState(useServices().createId);
  const form = useRideDraft(initialDraft);
  const { draft, trip } = form;
  const { plan, firstDates } = useSeriesPlan(draft);
  const quoteState = useQuote(trip);
  const { riderBlocker } = usePaymentReadiness();
  const { allowLeaving } = useDiscardGuard(
    draft.note !== initialDraft.note || draft.passenger !== initialDraft.passenger,
  );
  const [submittedDraft, setSubmittedDraft] = useState<RideDraft | null>(null);

  const options = { onError: useQuoteRefresh(), onSuccess: allowLeaving };
  const rideRequest = useMutation(api.rides.requestRide.mutationOptions(options));
  const seriesRequest = useMutation(api.series.createSeries.mutationOptions(options));
  const request = plan ? seriesRequest : rideRequest;

  function submitRequest() {
    if (!trip || quoteState.status !== 'ready') return;
    const { scheduledAt, note, passenger } = draft;
    const expectedContributionMinor = quoteState.quote.contributionMinor;
    const quotedTrip = { ...trip, note, passenger, expectedContributionMinor };
    setSubmittedDraft(draft);
    if (plan) {
      seriesRequest.mutate(
        { ...quotedTrip, ...plan, seriesId: requestId },
        { onSuccess: () => navigation.replace('SeriesDetail', { seriesId: requestId }) },
      );
    } else {
      rideRequest.mutate(
        { ...quotedTrip, rideId: requestId, scheduledAt },
        { onSuccess: () => navigation.replace('RideDetail', { rideId: requestId }) },
      );
    }
  }

  // An edit clears the error, and a payment blocker has its own notice with a link to the fix.
  const isSubmitErrorRelevant = submittedDraft === draft && riderBlocker === null;

  return {
    ...form,
    plan,
    firstDates,
    quoteState,
    canSubmit:
      quoteState.status === 'ready' &&
      riderBlocker === null &&
      (plan === null || firstDates.length > 0) &&
      (draft.passenger === null || passengerSchema.safeParse(draft.passenger).success) &&
      draft.note.length <= MAX_RIDE_NOTE_LENGTH,
    isSubmitting: rideRequest.isPending || seriesRequest.isPending,
    submitError: isSubmitErrorRelevant ? request.error : null,
    submitRequest,
  };
}
