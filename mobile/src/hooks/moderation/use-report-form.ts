import { zodResolver } from '@hookform/resolvers/zod';
import { reportSchema, type ReportTarget } from '@liftgate/domain/reports';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useDiscardGuard } from '../use-discard-guard';

export function useReportForm({ kind, targetId }: ReportTarget) {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const [reportId] = useState(useServices().createId);
  const route = useQuery(
    api.reports.getReportRoute.queryOptions({ kind, targetId }, { staleTime: 0 }),
  );
  const supportEmail = route.data?.supportEmail ?? null;
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reportId, kind, targetId, details: '', hasSeenSupportEmail: false },
  });
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const mutation = useMutation(api.reports.submitReport.mutationOptions());

  const submitForm = form.handleSubmit((input) =>
    mutation.mutate(
      { ...input, hasSeenSupportEmail: supportEmail !== null },
      // The subject may have become the only admin since the form opened.
      {
        onSuccess: () => closeForm(t(supportEmail === null ? 'report.sent' : 'report.kept')),
        onError: () => void route.refetch(),
      },
    ),
  );

  return {
    route,
    control: form.control,
    errors: form.formState.errors,
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
