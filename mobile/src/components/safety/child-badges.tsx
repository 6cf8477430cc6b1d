import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { Row } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';

/** All that a driver learns of the passenger before a match. */
export function ChildBadges({ request }: { request: OpenRequest }) {
  const { t } = useTranslation('safety');
  if (!request.isForChild) return null;
  return (
    <Row gap="xs" wrap>
      <StatusTag tone="info" icon="happy-outline" label={t('passenger.forChild')} />
      {request.needsChildSeat && <StatusTag tone="warning" label={t('passenger.childSeat')} />}
    </Row>
  );
}
