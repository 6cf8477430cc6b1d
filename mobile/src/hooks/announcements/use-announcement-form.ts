import { zodResolver } from '@hookform/resolvers/zod';
import { announcementTextSchema } from '@liftgate/domain/announcements';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { useCommunity } from '../../contexts/session-context';
import { useDiscardGuard } from '../use-discard-guard';

export function useAnnouncementForm() {
  const { t } = useTranslation('announcements');
  const { name: community } = useCommunity();
  const { showConfirmation } = useOverlays();
  // One id for the form's lifetime, so that a retry posts once.
  const [announcementId] = useState(useServices().createId);
  const form = useForm({
    resolver: zodResolver(announcementTextSchema),
    defaultValues: { title: '', body: '' },
  });
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const mutation = useMutation(useApi().admin.postAnnouncement.mutationOptions());

  const submitForm = form.handleSubmit(async (text) => {
    const isConfirmed = await showConfirmation({
      title: t('form.confirmTitle', { community }),
      message: t('form.confirmMessage'),
      confirmLabel: t('form.confirm'),
    });
    if (!isConfirmed) return;
    mutation.mutate({ announcementId, ...text }, { onSuccess: () => closeForm(t('form.done')) });
  });

  return {
    control: form.control,
    setFocus: form.setFocus,
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
