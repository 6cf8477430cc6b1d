import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { Button } from '../shared/button';
import { Notice } from '../shared/notice';
import { useOverlays } from '../shared/overlay-provider';
import { Stack } from '../shared/stack';

interface ReportAudienceNoticeProps {
  /** The first name of the person reported. */
  name: string;
  /** Set when that person is the only admin. */
  supportEmail: string | null;
}

export function ReportAudienceNotice({ name, supportEmail }: ReportAudienceNoticeProps) {
  const { t } = useTranslation('moderation');
  const { links } = useServices();
  const { showError } = useOverlays();

  if (supportEmail === null) {
    return (
      <Notice tone="info" icon="lock-closed-outline" message={t('report.privacy', { name })} />
    );
  }
  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title={t('report.soleAdminTitle', { name })}
        message={t('report.soleAdminMessage', { supportEmail })}
      />
      <Button
        label={t('report.emailSupport')}
        icon="mail-outline"
        variant="tonal"
        size="small"
        onPress={() => void links.openUrl(`mailto:${supportEmail}`).catch(showError)}
      />
    </Stack>
  );
}
