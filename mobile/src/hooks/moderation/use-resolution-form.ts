import { zodResolver } from '@hookform/resolvers/zod';
import { reportResolutionSchema } from '@liftgate/domain/reports';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useDiscardGuard } from '../use-discard-guard';

export function useResolutionForm(reportId: string) {
  const { t } = useTranslation('moderation');
  const form = useForm({
    resolver: zodResolver(reportResolutionSchema),
    defaultValues: { reportId, reply: '' },
  });
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const mutation = useMutation(useApi().admin.resolveReport.mutationOptions());

  const submitForm = form.handleSubmit((input) =>
    mutation.mutate(input, { onSuccess: () => closeForm(t('resolution.closed')) }),
  );

  return {
    control: form.control,
    errors: form.formState.errors,
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
