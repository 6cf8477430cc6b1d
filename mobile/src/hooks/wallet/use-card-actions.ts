import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useIsOnline } from '../use-is-online';

/** Without a card, the collector starts open: the user has just pressed "Add a card". */
export function useCardActions(hasCard: boolean) {
  const { t } = useTranslation('wallet');
  const api = useApi();
  const navigation = useAppNavigation();
  const { showConfirmation, showToast } = useOverlays();
  const isOnline = useIsOnline();
  const [isCollectorOpen, setIsCollectorOpen] = useState(!hasCard && isOnline);
  const save = useMutation(api.payments.saveCard.mutationOptions());
  const remove = useMutation(api.payments.removeCard.mutationOptions());

  function saveCard(token: string) {
    setIsCollectorOpen(false);
    remove.reset();
    save.mutate(
      { token },
      {
        onSuccess() {
          showToast(t('card.saved'));
          navigation.goBack();
        },
      },
    );
  }

  async function removeCard() {
    const isConfirmed = await showConfirmation({
      title: t('card.removeTitle'),
      message: t('card.removeMessage'),
      confirmLabel: t('card.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    save.reset();
    remove.mutate(undefined, { onSuccess: () => showToast(t('card.removed')) });
  }

  return {
    isCollectorOpen,
    openCollector: () => setIsCollectorOpen(true),
    closeCollector: () => setIsCollectorOpen(false),
    saveCard,
    removeCard,
    isSaving: save.isPending,
    isRemoving: remove.isPending,
    error: save.error ?? remove.error,
  };
}
