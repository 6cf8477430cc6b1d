import { AdminOnly } from '../../components/admin/admin-only';
import { SettingsForm } from '../../components/admin/settings-form';

export function CommunitySettingsScreen() {
  return (
    <AdminOnly>
      <SettingsForm />
    </AdminOnly>
  );
}
