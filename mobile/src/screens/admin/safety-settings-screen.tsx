import { AdminOnly } from '../../components/admin/admin-only';
import { SafetySettingsForm } from '../../components/safety/safety-settings-form';

export function SafetySettingsScreen() {
  return (
    <AdminOnly>
      <SafetySettingsForm />
    </AdminOnly>
  );
}
