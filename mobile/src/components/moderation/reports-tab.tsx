import type { Report } from '@liftgate/domain/documents/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResidentName } from '../../hooks/admin/use-resident-name';
import { useReportQueue } from '../../hooks/moderation/use-reports';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { BodyList } from '../shared/body-list';
import { PressableCard } from '../shared/card';
import { EmptyState } from '../shared/empty-state';
import { SegmentedControl } from '../shared/segmented-control';
import { CardSkeletons } from '../shared/skeleton';
import { ReportSummary } from './report-summary';

const STATUSES = ['open', 'resolved'] as const;

function QueuedReportCard({ report }: { report: Report }) {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const name = useResidentName(report.subjectId);
  return (
    <PressableCard
      label={`${t(`categories.${report.category}`)}, ${t(`about.${report.kind}`, { name })}`}
      onPress={() => navigation.navigate('ResolveReport', { reportId: report.id })}
    >
      <ReportSummary report={report} lineCount={2} />
    </PressableCard>
  );
}

export function ReportsTab() {
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState<Report['status']>('open');
  return (
    <BodyList
      query={useReportQueue(status)}
      keyExtractor={({ id }) => id}
      renderItem={(report) => <QueuedReportCard report={report} />}
      skeleton={<CardSkeletons />}
      header={
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`queue.filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      empty={
        <EmptyState
          icon="flag-outline"
          title={t(`queue.emptyTitles.${status}`)}
          message={t(`queue.emptyMessages.${status}`)}
        />
      }
    />
  );
}
