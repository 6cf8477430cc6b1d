import { zodResolver } from '@hookform/resolvers/zod';
import { communityCreationSchema, createPhoneSchema } from '@liftgate/domain/community-inputs';
import type { Waypoint } from '@liftgate/domain/geography';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { usePendingLink } from '../../contexts/pending-link-context';
import { useAddressPicker } from '../addresses/use-address-picker';
import { useDiscardGuard } from '../use-discard-guard';

const DEFAULT_RADIUS_KM = 2;
const COMMUNITY_CREATED_URL = 'liftgate://community-created';

/** Until the user chooses a currency, it follows the country that the gate is in. */
export function useCreateCommunityForm(chosenCurrency: string | undefined) {
  const { t } = useTranslation('communities');
  const api = useApi();
  const pickAddress = useAddressPicker();
  const { setPendingUrl } = usePendingLink();
  const [gate, setGate] = useState<Waypoint | null>(null);
  const { data: locale } = useQuery(
    api.communities.getGateLocale.queryOptions(gate ? { lat: gate.lat, lng: gate.lng } : skipToken),
  );

  const form = useForm({
    resolver: zodResolver(
      communityCreationSchema.extend({ phone: createPhoneSchema(locale?.countryCode) }),
    ),
    defaultValues: {
      communityName: '',
      radiusKm: DEFAULT_RADIUS_KM,
      currency: '',
      rulesText: t('create.starterRules'),
      name: '',
      unit: '',
      phone: '',
    },
  });
  const { setValue } = form;
  useDiscardGuard(form.formState.isDirty);

  const currency = chosenCurrency ?? locale?.currency ?? '';
  useEffect(() => {
    setValue('currency', currency, { shouldValidate: currency !== '' });
  }, [currency, setValue]);

  // The new membership replaces the whole stack, so the next screen is opened as a link.
  const mutation = useMutation(
    api.communities.createCommunity.mutationOptions({
      onSuccess: () => setPendingUrl(COMMUNITY_CREATED_URL),
    }),
  );
  const submitForm = form.handleSubmit((input) => mutation.mutate(input));

  async function chooseGate() {
    const waypoint = await pickAddress({ purpose: 'gate' });
    if (!waypoint) return;
    setGate(waypoint);
    setValue('gate', waypoint, { shouldDirty: true, shouldValidate: true });
  }

  return {
    form,
    gate,
    currency,
    chooseGate: () => void chooseGate(),
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
  };
}
