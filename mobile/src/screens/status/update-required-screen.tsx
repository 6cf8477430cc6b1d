import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/empty-state';
import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { StatusScreen } from './status-screen';

export function UpdateRequiredScreen() {
  const { t } = useTranslation('app');
  const { links } = useServices();
  const { showErrorMessage } = useOverlays();
  const { storeUrl } = links;

  function openStorePage(url: string) {
    links.openUrl(url).catch(() => showErrorMessage(t('update.openFailed')));
  }

  return (
    <StatusScreen>
      <EmptyState
        icon="download-outline"
        title={t('update.title')}
        message={t('update.message')}
        action={
          storeUrl
            ? { label: t('update.action'), size: 'regular', onPress: () => openStorePage(storeUrl) }
            : undefined
        }
      />
    </StatusScreen>
  );
}
