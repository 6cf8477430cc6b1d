import { AdminOnly } from '../../components/admin/admin-only';
import { AdminTabs } from '../../components/admin/admin-tabs';
import type { ScreenProps } from '../../navigation/types';

export function AdminScreen({ navigation, route }: ScreenProps<'Admin'>) {
  return (
    <AdminOnly>
      <AdminTabs tabName={route.params?.tab} onSelect={(tab) => navigation.setParams({ tab })} />
    </AdminOnly>
  );
}
