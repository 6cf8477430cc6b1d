import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAdmin } from '../../hooks/admin/use-is-admin';
import { EmptyState } from '../shared/empty-state';
import { FormScreen } from '../shared/form-screen';

/** A link can open an admin screen for any member, and an admin can be demoted on one. */
export function AdminOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation('admin');
  if (useIsAdmin()) return children;
  return (
    <FormScreen title={t('title')}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('notAdmin.title')}
        message={t('notAdmin.message')}
      />
    </FormScreen>
  );
}
