import type { Report } from '@liftgate/domain/documents/moderation';
import type { ReportKind } from '@liftgate/domain/reports';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import { formatDayAndTime } from '../../utils/format-time';
import { type IconName, IconTile } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { Text } from '../shared/text';

const ICONS: Record<ReportKind, IconName> = {
  ride: 'car-outline',
  member: 'person-outline',
  review: 'star-outline',
};

function ReportBadge({ outcome }: Pick<Report, 'outcome'>) {
  const { t } = useTranslation('moderation');
  if (outcome === null) return <StatusTag tone="warning" label={t('open')} />;
  const tone = outcome === 'noAction' ? 'neutral' : 'primary';
  return <StatusTag tone={tone} label={t(`outcomes.${outcome}`)} />;
}

/** The content of a report's card. `lineCount` truncates the reporter's text. */
export function ReportSummary({ report, lineCount }: { report: Report; lineCount?: number }) {
  const { t } = useTranslation(['moderation', 'common']);
  const { kind, category, details, status, outcome } = report;
  const subject = useMember(report.subjectId);
  const name = subject === undefined ? '…' : subject?.name || t('common:formerNeighbour');
  const time = formatDayAndTime(report.createdAt, useCommunity().timeZone, useNow());

  return (
    <>
      <Row>
        <IconTile name={ICONS[kind]} tone={status === 'open' ? 'warning' : 'neutral'} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t(`categories.${category}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`about.${kind}`, { name })}
          </Text>
        </Stack>
      </Row>
      {details ? <Text numberOfLines={lineCount}>{details}</Text> : null}
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
        <ReportBadge outcome={outcome} />
      </Row>
    </>
  );
}
