import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useIsOnline } from '../../hooks/use-is-online';
import { ListRow } from '../shared/list-row';
import { useOverlays } from '../shared/overlay-provider';

const EXPORT_FILE = { fileName: 'liftgate-data.json', mimeType: 'application/json' };

export function ExportDataRow() {
  const { t } = useTranslation('account');
  const { api, sharing } = useServices();
  const { showError } = useOverlays();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { json } = await api.accounts.exportData.mutate();
      await sharing.shareFile({ ...EXPORT_FILE, text: json });
    },
    onError: showError,
  });

  return (
    <ListRow
      icon="download-outline"
      title={t('export.label')}
      subtitle={t(isPending ? 'export.preparing' : 'export.hint')}
      onPress={() => mutate()}
      isDisabled={isPending || !isOnline}
    />
  );
}
