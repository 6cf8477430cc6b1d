import { useTranslation } from 'react-i18next';

import { AdminOnly } from '../../components/admin/admin-only';
import { MemberDetails } from '../../components/admin/member-details';
import { FormScreen } from '../../components/shared/form-screen';
import type { ScreenProps } from '../../navigation/types';

export function ManageMemberScreen({ route }: ScreenProps<'ManageMember'>) {
  const { t } = useTranslation('admin');
  return (
    <AdminOnly>
      <FormScreen title={t('member.title')}>
        <MemberDetails userId={route.params.userId} />
      </FormScreen>
    </AdminOnly>
  );
}
