import type { Offer } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { Row } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';

export function LicenceBadge({ offer }: { offer: Pick<Offer, 'isLicenceChecked'> }) {
  const { t } = useTranslation('licence');
  if (!offer.isLicenceChecked) return null;
  return (
    <Row>
      <StatusTag icon="shield-checkmark" label={t('badge')} />
    </Row>
  );
}
