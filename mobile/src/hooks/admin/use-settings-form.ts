import { zodResolver } from '@hookform/resolvers/zod';
import { amountTextSchema, toAmountText } from '@liftgate/domain/amount-input';
import { communitySettingsSchema, fareConstantSchema } from '@liftgate/domain/community-inputs';
import type { Community } from '@liftgate/domain/documents/community';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useCommunity } from '../../contexts/session-context';
import { useDiscardGuard } from '../use-discard-guard';

export const FARE_CONSTANT_NAMES = [
  'baseFare',
  'farePerKm',
  'farePerMinute',
  'minimumFare',
] as const;

const amountSchema = amountTextSchema.pipe(fareConstantSchema);
const formSchema = communitySettingsSchema.extend({
  baseFare: amountSchema,
  farePerKm: amountSchema,
  farePerMinute: amountSchema,
  minimumFare: amountSchema,
});
const pricingSchema = formSchema.omit({ rulesText: true, maxAdvanceDays: true }).strip();

function toFormValues({ rulesText, maxAdvanceDays, pricing }: Community) {
  return {
    rulesText,
    maxAdvanceDays,
    shareRate: pricing.shareRate,
    baseFare: toAmountText(pricing.baseFare),
    farePerKm: toAmountText(pricing.farePerKm),
    farePerMinute: toAmountText(pricing.farePerMinute),
    minimumFare: toAmountText(pricing.minimumFare),
  };
}

export function useSettingsForm() {
  const { t } = useTranslation('admin');
  const community = useCommunity();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: toFormValues(community),
  });
  const { isDirty, dirtyFields, errors } = form.formState;
  const { closeForm } = useDiscardGuard(isDirty);
  const mutation = useMutation(useApi().admin.updateSettings.mutationOptions());

  const submitForm = form.handleSubmit((settings) => {
    const changes = Object.entries(settings).filter(([name]) => name in dirtyFields);
    mutation.mutate(Object.fromEntries(changes), { onSuccess: () => closeForm(t('rules.saved')) });
  });

  const typedPricing = pricingSchema.safeParse(useWatch({ control: form.control })).data;
  return {
    control: form.control,
    errors,
    /** `null` while an amount is invalid. */
    pricing: typedPricing ? { ...community.pricing, ...typedPricing } : null,
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
