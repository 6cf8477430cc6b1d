import { zodResolver } from '@hookform/resolvers/zod';
import { reportResolutionSchema } from '@liftgate/domain/reports';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useDiscardGuard } from '../use-discard-guard';

export function useResolutionForm(reportId: string) {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const form = useForm({
    resolver: zodResolver(reportResolutionSchema),
    defaultValues: { reportId, reply: '' },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const mutation = useMutation(useApi().admin.resolveReport.mutationOptions());

  function closeForm() {
    showToast(t('resolution.closed'));
    allowLeaving();
    navigation.goBack();
  }

  const submit = form.handleSubmit((input) => mutation.mutate(input, { onSuccess: closeForm }));

  return {
    control: form.control,
    errors: form.formState.errors,
    submit: () => void submit(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
