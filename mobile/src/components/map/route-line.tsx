import type { Coordinates } from '@liftgate/domain/geography';

import { useServices } from '../../contexts/services-context';
import { useTheme } from '../../hooks/use-theme';

export function RouteLine({ points }: { points: readonly Coordinates[] }) {
  const { Polyline } = useServices().map;
  const { colors } = useTheme();
  return (
    <>
      <Polyline points={points} color={colors.surface} width={8} zIndex={1} />
      <Polyline points={points} color={colors.primary} width={5} zIndex={2} />
    </>
  );
}
