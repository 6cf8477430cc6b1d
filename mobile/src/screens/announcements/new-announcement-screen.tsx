import { AdminOnly } from '../../components/admin/admin-only';
import { AnnouncementForm } from '../../components/announcements/announcement-form';

export function NewAnnouncementScreen() {
  return (
    <AdminOnly>
      <AnnouncementForm />
    </AdminOnly>
  );
}
