import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/empty-state';
import { StatusScreen } from './status-screen';

export function UpdateRequiredScreen() {
  const { t } = useTranslation('app');
  return (
    <StatusScreen>
      <EmptyState icon="download-outline" title={t('update.title')} message={t('update.message')} />
    </StatusScreen>
  );
}
