import type { Coordinates } from '@liftgate/domain/geography';

import { useServices } from '../../contexts/services-context';
import { useTheme } from '../../hooks/use-theme';

/** 15% opacity, as the last two digits of a hex colour. */
const FILL_ALPHA = '26';

export function RadiusCircle({ center, radiusKm }: { center: Coordinates; radiusKm: number }) {
  const { Circle } = useServices().map;
  const { colors } = useTheme();
  return (
    <Circle
      center={center}
      radiusKm={radiusKm}
      strokeColor={colors.primary}
      fillColor={`${colors.primary}${FILL_ALPHA}`}
    />
  );
}
