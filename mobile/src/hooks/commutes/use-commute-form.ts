import { commuteSchema } from '@liftgate/domain/commutes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import type { CommuteDraft } from '../../utils/create-commute-draft';
import { useAddressPicker } from '../addresses/use-address-picker';
import { useDiscardGuard } from '../use-discard-guard';

export function useCommuteForm(initialDraft: CommuteDraft, commuteId?: string) {
  const { t } = useTranslation(['commutes', 'common']);
  const api = useApi();
  const { createId } = useServices();
  const pickAddress = useAddressPicker();
  const { showConfirmation } = useOverlays();
  // One id for the life of the form, so that a retry after a timeout saves no second commute.
  const [id] = useState(() => commuteId ?? createId());
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { closeForm } = useDiscardGuard(draft !== initialDraft);
  const saving = useMutation(api.commutes.saveCommute.mutationOptions());
  const removal = useMutation(api.commutes.removeCommute.mutationOptions());

  const { data: input, error: inputError } = commuteSchema.safeParse({ ...draft, id });
  const isInvalid = (field: keyof CommuteDraft) =>
    isSubmitted && inputError?.issues.some(({ path }) => path[0] === field);

  function updateDraft(changes: Partial<CommuteDraft>) {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
  }

  async function pickEndpoint(purpose: 'pickup' | 'destination') {
    const waypoint = await pickAddress({ purpose });
    if (waypoint) updateDraft({ [purpose === 'pickup' ? 'origin' : 'destination']: waypoint });
  }

  function saveCommute() {
    setIsSubmitted(true);
    if (input) saving.mutate(input, { onSuccess: () => closeForm(t('form.saved')) });
  }

  async function removeCommute() {
    const isConfirmed = await showConfirmation({
      title: t('form.removeTitle'),
      message: t('form.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate({ commuteId: id }, { onSuccess: () => closeForm(t('form.removed')) });
  }

  return {
    draft,
    routeError: isInvalid('origin') || isInvalid('destination') ? t('form.noEndpoint') : undefined,
    weekdaysError: isInvalid('weekdays') ? t('form.noDays') : undefined,
    error: saving.error ?? removal.error,
    isSaving: saving.isPending,
    isRemoving: removal.isPending,
    updateDraft,
    pickEndpoint,
    swapEndpoints: () => updateDraft({ origin: draft.destination, destination: draft.origin }),
    saveCommute,
    removeCommute: () => void removeCommute(),
  };
}
