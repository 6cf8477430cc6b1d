import { AdminOnly } from '../../components/admin/admin-only';
import { ResolutionForm } from '../../components/moderation/resolution-form';
import type { ScreenProps } from '../../navigation/types';

export function ResolveReportScreen({ route }: ScreenProps<'ResolveReport'>) {
  return (
    <AdminOnly>
      <ResolutionForm reportId={route.params.reportId} />
    </AdminOnly>
  );
}
