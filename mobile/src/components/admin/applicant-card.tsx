import type { Membership } from '@liftgate/domain/documents/community';
import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { useTranslation } from 'react-i18next';

import { useApplicationDecision } from '../../hooks/admin/use-application-decision';
import { useUnitMembers } from '../../hooks/admin/use-members';
import { useNow } from '../../hooks/use-now';
import { joinDetails } from '../../utils/format-text';
import { formatDayAndTime } from '../../utils/format-time';
import { formatUnit } from '../../utils/format-unit';
import { Card, PressableCard } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { Icon } from '../shared/icon';
import { Notice } from '../shared/notice';
import { StatusTag } from '../shared/status-tag';
import { DecisionButtons } from './decision-buttons';
import { PersonSummary } from './person-summary';
import { ReviewedDocument } from './reviewed-document';

const SUGGESTED_REASONS = ['unitNotFound', 'unreadable', 'nameMismatch'] as const;

function ApplicantSummary({ applicant, isOpen }: { applicant: Membership; isOpen: boolean }) {
  const { t } = useTranslation('admin');
  const { name, unit, submittedAt, isResubmission, community } = applicant;
  const submitted = formatDayAndTime(submittedAt, community.timeZone, useNow());

  function renderTrailing() {
    if (isResubmission) return <StatusTag tone="info" label={t('applicants.resubmitted')} />;
    if (isOpen) return <StatusTag tone="warning" label={t('applicants.new')} />;
    return <Icon name="chevron-down" size={18} color="textSecondary" />;
  }

  return (
    <PersonSummary
      name={name}
      detail={joinDetails(formatUnit(unit), submitted)}
      trailing={renderTrailing()}
    />
  );
}

function UnitHint({ applicant }: { applicant: Membership }) {
  const { t } = useTranslation('admin');
  const members = useUnitMembers(applicant);
  if (members.length === 0) return null;
  const names = members.map(({ name, status }) =>
    status === 'suspended' ? t('applicants.suspendedName', { name }) : name,
  );
  return (
    <Notice
      icon="home-outline"
      message={t('applicants.unitHint', { unit: applicant.unit, names: names.join(', ') })}
    />
  );
}

export function CollapsedApplicantCard(props: { applicant: Membership; onPress: () => void }) {
  const { t } = useTranslation('admin');
  const { applicant, onPress } = props;
  return (
    <PressableCard label={t('applicants.review', { name: applicant.name })} onPress={onPress}>
      <ApplicantSummary applicant={applicant} isOpen={false} />
    </PressableCard>
  );
}

export function ApplicantCard({ applicant }: { applicant: Membership }) {
  const { t } = useTranslation('admin');
  const { approveApplication, isApproving, rejectApplication } = useApplicationDecision(applicant);
  const { name, phone, idDocument } = applicant;

  return (
    <Card>
      <ApplicantSummary applicant={applicant} isOpen />
      <DetailLine icon="call-outline" text={formatPhoneNumber(phone)} />
      {idDocument && <ReviewedDocument document={idDocument} ownerName={name} />}
      <UnitHint applicant={applicant} />
      <DecisionButtons
        isApproving={isApproving}
        onApprove={approveApplication}
        rejectionPrompt={{
          title: t('applicants.rejectTitle', { name }),
          message: t('applicants.rejectMessage'),
          confirmLabel: t('applicants.rejectConfirm'),
          suggestions: SUGGESTED_REASONS.map((reason) => t(`applicants.reasons.${reason}`)),
          onSubmit: rejectApplication,
        }}
      />
    </Card>
  );
}
