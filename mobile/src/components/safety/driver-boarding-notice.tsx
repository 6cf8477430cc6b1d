import type { BoardingStatus } from '@liftgate/domain/boarding';
import { useTranslation } from 'react-i18next';

import { Notice } from '../shared/notice';

interface DriverBoardingNoticeProps {
  status: BoardingStatus;
  riderName: string;
}

/** Says why Start trip is unavailable, or why it no longer asks for the code. */
export function DriverBoardingNotice({ status, riderName: name }: DriverBoardingNoticeProps) {
  const { t } = useTranslation('safety');
  if (status === 'confirmed') {
    return <Notice tone="primary" message={t('boarding.confirmedForDriver', { name })} />;
  }
  if (status !== 'locked') return null;
  return (
    <Notice
      tone="warning"
      title={t('boarding.lockedTitle')}
      message={t('boarding.lockedForDriver', { name })}
    />
  );
}
