import { PERIODS, type Period } from '@liftgate/domain/periods';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';

/** Prompts for a period, then opens the share sheet with its CSV statement. */
export function useStatement() {
  const { t, i18n } = useTranslation(['wallet', 'history']);
  const { api, sharing } = useServices();
  const { showActionSheet, showError, showErrorMessage } = useOverlays();

  const { mutate, isPending } = useMutation({
    async mutationFn(period: Period) {
      const { fileName, text, rowCount } = await api.payments.createStatement.mutate({
        period,
        language: i18n.language,
      });
      if (rowCount === 0) showErrorMessage(t('statement.empty'));
      else await sharing.shareFile({ fileName, text, mimeType: 'text/csv' });
    },
    onError: showError,
  });

  function choosePeriod() {
    showActionSheet({
      title: t('statement.title'),
      actions: PERIODS.map((period) => ({
        label: t(`history:periods.${period}`),
        icon: 'document-text-outline',
        onPress: () => mutate(period),
      })),
    });
  }

  return { choosePeriod, isPending };
}
