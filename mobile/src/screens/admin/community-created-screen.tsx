import { AdminOnly } from '../../components/admin/admin-only';
import { CommunityWelcome } from '../../components/admin/community-welcome';

export function CommunityCreatedScreen() {
  return (
    <AdminOnly>
      <CommunityWelcome />
    </AdminOnly>
  );
}
