import type { Offer } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { Row } from '../shared/stack';
import { StatusBadge } from '../shared/status-badge';

export function LicenceBadge({ offer }: { offer: Pick<Offer, 'isLicenceChecked'> }) {
  const { t } = useTranslation('licence');
  if (!offer.isLicenceChecked) return null;
  return (
    <Row>
      <StatusBadge icon="shield-checkmark" label={t('badge')} />
    </Row>
  );
}
