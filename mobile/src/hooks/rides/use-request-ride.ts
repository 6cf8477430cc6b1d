import { MAX_RIDE_NOTE_LENGTH } from '@liftgate/domain/ride-rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { getErrorReason } from '../../utils/error-message';
import { useDiscardGuard } from '../use-discard-guard';
import { usePaymentReadiness } from '../wallet/use-payment-readiness';
import { useQuote } from './use-quote';
import { useRideDraft, type RideDraft } from './use-ride-draft';

/** The state of the Request ride form. */
export function useRequestRide(initialDraft: RideDraft) {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  // One id for the life of the form, so that a retry after a timeout creates no second ride.
  const [rideId] = useState(useServices().createId);
  const form = useRideDraft(initialDraft);
  const { draft, trip } = form;
  const quoteState = useQuote(trip);
  const { riderBlocker } = usePaymentReadiness();
  const { allowLeaving } = useDiscardGuard(draft.note !== initialDraft.note);
  const [submittedDraft, setSubmittedDraft] = useState<RideDraft | null>(null);

  const request = useMutation(
    api.rides.requestRide.mutationOptions({
      async onError(error) {
        if (getErrorReason(error) === 'quoteChanged') {
          await queryClient.invalidateQueries(api.rides.getQuote.queryFilter());
        }
      },
    }),
  );

  function openRide() {
    allowLeaving();
    navigation.replace('RideDetail', { rideId });
  }

  function submitRequest() {
    if (!trip || quoteState.status !== 'ready') return;
    const { scheduledAt, note } = draft;
    const expectedContributionMinor = quoteState.quote.contributionMinor;
    setSubmittedDraft(draft);
    request.mutate(
      { ...trip, rideId, scheduledAt, note, expectedContributionMinor },
      { onSuccess: openRide },
    );
  }

  // An edit answers the error, and a payment blocker has its own notice with a link to the fix.
  const isSubmitErrorRelevant = submittedDraft === draft && riderBlocker === null;

  return {
    ...form,
    quoteState,
    canSubmit:
      quoteState.status === 'ready' &&
      riderBlocker === null &&
      draft.note.length <= MAX_RIDE_NOTE_LENGTH,
    isSubmitting: request.isPending,
    submitError: isSubmitErrorRelevant ? request.error : null,
    submitRequest,
  };
}
