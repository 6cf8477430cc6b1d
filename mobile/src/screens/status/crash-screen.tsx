import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/empty-state';
import { StatusScreen } from './status-screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation(['app', 'common']);
  return (
    <StatusScreen>
      <EmptyState
        icon="construct-outline"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common:actions.retry'), onPress: () => resetErrorBoundary() }}
      />
    </StatusScreen>
  );
}
