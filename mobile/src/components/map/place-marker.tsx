import type { Coordinates } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useTheme } from '../../hooks/use-theme';
import { type MarkerKind, PlaceMarkerView } from './marker-views';

interface PlaceMarkerProps {
  kind: MarkerKind;
  position: Coordinates;
  /** Replaces the kind's own label, such as "Pickup marker". */
  label?: string;
}

export function PlaceMarker({ kind, position, label }: PlaceMarkerProps) {
  const { Marker } = useServices().map;
  const { t } = useTranslation('tracking');
  const { isDark } = useTheme();
  return (
    <Marker
      key={`${kind}-${isDark}`}
      position={position}
      label={label ?? t(`markers.${kind}`)}
      zIndex={kind === 'user' ? 1 : 2}
    >
      <PlaceMarkerView kind={kind} />
    </Marker>
  );
}
