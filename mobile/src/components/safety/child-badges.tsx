import type { OpenRequest } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { Row } from '../shared/stack';
import { StatusBadge } from '../shared/status-badge';

/** All that a driver learns of the passenger before a match. */
export function ChildBadges({ request }: { request: OpenRequest }) {
  const { t } = useTranslation('safety');
  if (!request.isForChild) return null;
  return (
    <Row gap="xs" wrap>
      <StatusBadge tone="info" icon="happy-outline" label={t('passenger.forChild')} />
      {request.needsChildSeat && <StatusBadge tone="warning" label={t('passenger.childSeat')} />}
    </Row>
  );
}
