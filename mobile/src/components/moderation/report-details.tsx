import type { Report } from '@liftgate/domain/documents/moderation';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useResidentName } from '../../hooks/admin/use-resident-name';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useNow } from '../../hooks/use-now';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatDayAndTime } from '../../utils/format-time';
import { ReviewCard } from '../profile/review-card';
import { Avatar } from '../shared/avatar';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { ReportSummary } from './report-summary';

function PersonRow({ userId, subtitle }: { userId: string; subtitle: string }) {
  const navigation = useAppNavigation();
  const name = useResidentName(userId);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      onPress={() => navigation.navigate('ManageMember', { userId })}
    />
  );
}

function OutcomeNotice({ report }: { report: Report }) {
  const { t } = useTranslation('moderation');
  const closedBy = t('resolution.closedBy', { name: useResidentName(report.resolvedBy) });
  return report.reply ? (
    <Notice icon="checkmark-done-outline" title={closedBy} message={report.reply} />
  ) : (
    <Notice icon="checkmark-done-outline" message={closedBy} />
  );
}

/** What an admin sees of a report. A ride's chat and addresses stay private to its parties. */
export function ReportDetails({ report }: { report: Report }) {
  const { t } = useTranslation('moderation');
  const { timeZone } = useCommunity();
  const nowMs = useNow();
  const { kind, targetId, rideScheduledAt } = report;
  const { data: rating } = useLiveDocument('ratings', kind === 'review' ? targetId : null);

  return (
    <>
      <Card>
        <ReportSummary report={report} />
        {rideScheduledAt !== null && (
          <DetailLine
            icon="time-outline"
            text={t('resolution.rideTime', {
              time: formatDayAndTime(rideScheduledAt, timeZone, nowMs),
            })}
          />
        )}
      </Card>
      {rating && <ReviewCard rating={rating} canReport={false} />}
      <ListGroup>
        <PersonRow userId={report.subjectId} subtitle={t('resolution.subject')} />
        <PersonRow userId={report.reporterId} subtitle={t('resolution.reporter')} />
      </ListGroup>
      {report.status === 'resolved' && <OutcomeNotice report={report} />}
    </>
  );
}
