import type { Ride } from '@liftgate/domain/documents/ride';
import { getNextStop } from '@liftgate/domain/tracking';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { createDirectionsUrl } from '../../utils/directions-url';
import { Button } from '../shared/button';
import { useOverlays } from '../shared/overlay-provider';

export function DirectionsButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation('tracking');
  const { links } = useServices();
  const { showErrorMessage } = useOverlays();

  function openDirections() {
    links
      .openUrl(createDirectionsUrl(getNextStop(ride)))
      .catch(() => showErrorMessage(t('directionsFailed')));
  }

  return (
    <Button
      label={t('directions')}
      icon="navigate"
      variant="floating"
      size="small"
      onPress={openDirections}
    />
  );
}
