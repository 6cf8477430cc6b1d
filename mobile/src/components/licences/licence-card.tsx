import type { DriverLicence } from '@liftgate/domain/documents/moderation';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useResidentName } from '../../hooks/admin/use-resident-name';
import { useLicenceDecision, useNeedsOtherReviewer } from '../../hooks/licences/use-licence-review';
import { useNow } from '../../hooks/use-now';
import { formatFullDate } from '../../utils/format-schedule';
import { formatDayAndTime } from '../../utils/format-time';
import { DecisionButtons } from '../admin/decision-buttons';
import { PersonSummary } from '../admin/person-summary';
import { ReviewedDocument } from '../admin/reviewed-document';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { Notice } from '../shared/notice';
import { StatusTag } from '../shared/status-tag';

const SUGGESTED_REASONS = ['unreadable', 'dateMismatch', 'nameMismatch'] as const;

export function LicenceCard({ licence }: { licence: DriverLicence }) {
  const { t } = useTranslation('licence');
  const name = useResidentName(licence.userId);
  const { approveLicence, isApproving, rejectLicence } = useLicenceDecision(licence, name);
  const needsOtherReviewer = useNeedsOtherReviewer(licence);
  const submitted = formatDayAndTime(licence.submittedAt, useCommunity().timeZone, useNow());
  const badge =
    licence.approvedExpiryDate === null ? (
      <StatusTag tone="warning" label={t('review.new')} />
    ) : (
      <StatusTag tone="info" label={t('review.renewal')} />
    );

  return (
    <Card>
      <PersonSummary name={name} detail={submitted} trailing={badge} />
      <DetailLine
        icon="calendar-outline"
        text={t('review.expires', { date: formatFullDate(licence.expiryDate) })}
      />
      <ReviewedDocument document={licence.document} ownerName={name} />
      {needsOtherReviewer ? (
        <Notice tone="info" icon="people-outline" message={t('review.ownLicence')} />
      ) : (
        <DecisionButtons
          isApproving={isApproving}
          onApprove={approveLicence}
          rejectionPrompt={{
            title: t('review.rejectTitle', { name }),
            message: t('review.rejectMessage'),
            confirmLabel: t('review.rejectConfirm'),
            suggestions: SUGGESTED_REASONS.map((reason) => t(`review.reasons.${reason}`)),
            onSubmit: rejectLicence,
          }}
        />
      )}
    </Card>
  );
}
