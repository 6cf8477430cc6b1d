import type { Membership } from '@liftgate/domain/documents/community';
import type { DriverLicence } from '@liftgate/domain/documents/moderation';
import { useTranslation } from 'react-i18next';

import { useLicenceDecision, useMemberLicence } from '../../hooks/licences/use-licence-review';
import { formatFullDate } from '../../utils/format-schedule';
import { ReasonButton } from '../admin/reason-button';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { Text } from '../shared/text';

const SUGGESTED_REASONS = ['invalid', 'mistake'] as const;

/** For an admin. Renders nothing unless the member has an approved licence. */
export function MemberLicence({ member }: { member: Membership }) {
  const { t } = useTranslation('licence');
  const licence = useMemberLicence(member.userId);
  if (!licence?.approvedExpiryDate) return null;
  return (
    <Card>
      <Text variant="bodyStrong">{t('title')}</Text>
      <DetailLine
        icon="shield-checkmark-outline"
        text={t('revoke.validUntil', { date: formatFullDate(licence.approvedExpiryDate) })}
      />
      <RevokeLicenceButton licence={licence} name={member.name} />
    </Card>
  );
}

function RevokeLicenceButton({ licence, name }: { licence: DriverLicence; name: string }) {
  const { t } = useTranslation('licence');
  const { revokeLicence } = useLicenceDecision(licence, name);
  return (
    <ReasonButton
      label={t('revoke.label')}
      variant="destructiveText"
      size="small"
      prompt={{
        title: t('revoke.title', { name }),
        message: t('revoke.message'),
        confirmLabel: t('revoke.confirm'),
        suggestions: SUGGESTED_REASONS.map((reason) => t(`revoke.reasons.${reason}`)),
        onSubmit: revokeLicence,
      }}
    />
  );
}
