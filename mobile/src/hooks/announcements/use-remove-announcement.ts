import type { Announcement } from '@liftgate/domain/documents/announcement';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';

export function useRemoveAnnouncement() {
  const { t } = useTranslation('announcements');
  const { showConfirmation, showError, showToast } = useOverlays();
  const mutation = useMutation(
    useApi().admin.removeAnnouncement.mutationOptions({
      onSuccess: () => showToast(t('remove.done')),
      onError: showError,
    }),
  );

  async function removeAnnouncement({ id, title }: Announcement): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('remove.title'),
      message: t('remove.message', { title }),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ announcementId: id });
  }

  return { removeAnnouncement, isRemoving: mutation.isPending };
}
