import { useTranslation } from 'react-i18next';

import { useOverlays } from '../components/shared/overlay-provider';
import { useServices } from '../contexts/services-context';

/** Opens the dialler, or shows the number on a device that has none. */
export function useCallNumber(): (phone: string) => void {
  const { t } = useTranslation('tracking');
  const { links } = useServices();
  const { showErrorMessage } = useOverlays();
  return (phone) =>
    void links.openUrl(`tel:${phone}`).catch(() => showErrorMessage(t('callFailed', { phone })));
}
