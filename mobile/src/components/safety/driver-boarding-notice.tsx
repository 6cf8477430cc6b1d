import type { BoardingStatus } from '@liftgate/domain/boarding';
import { useTranslation } from 'react-i18next';

import { Notice } from '../shared/notice';

interface DriverBoardingNoticeProps {
  status: BoardingStatus;
  riderName: string;
}

/** Explains why Start trip is disabled, or why it no longer requires the code. */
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
