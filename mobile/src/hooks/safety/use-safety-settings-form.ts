import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { createSafetySettingsSchema } from '@liftgate/domain/safety-settings';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useCommunity } from '../../contexts/session-context';
import { useDiscardGuard } from '../use-discard-guard';

export function useSafetySettingsForm() {
  const { t } = useTranslation('admin');
  const { safety, countryCode } = useCommunity();
  const form = useForm({
    // `raw` submits the numbers as typed: the server parses them with the same schema.
    resolver: zodResolver(createSafetySettingsSchema(countryCode), undefined, { raw: true }),
    defaultValues: {
      ...safety,
      emergencyNumber: formatPhoneNumber(safety.emergencyNumber),
      gatehousePhone: formatPhoneNumber(safety.gatehousePhone ?? ''),
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { closeForm } = useDiscardGuard(isDirty);
  const mutation = useMutation(useApi().admin.updateSafetySettings.mutationOptions());

  const submitForm = form.handleSubmit((input) => {
    const editedEntries = Object.entries(input).filter(([name]) => name in dirtyFields);
    mutation.mutate(Object.fromEntries(editedEntries), {
      onSuccess: () => closeForm(t('safety.saved')),
    });
  });

  return {
    control: form.control,
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
