import type { Coordinates } from '@liftgate/domain/geography';
import { type Ref, useImperativeHandle, useRef } from 'react';

import { useServices } from '../../contexts/services-context';
import { useTheme } from '../../hooks/use-theme';
import type { MapPolylineHandle } from '../../services/map/map-service';

interface RouteLineProps {
  points: readonly Coordinates[];
  ref?: Ref<MapPolylineHandle>;
}

export function RouteLine({ points, ref }: RouteLineProps) {
  const { Polyline } = useServices().map;
  const { colors } = useTheme();
  const casingRef = useRef<MapPolylineHandle>(null);
  const lineRef = useRef<MapPolylineHandle>(null);

  useImperativeHandle(ref, () => ({
    setPoints(newPoints) {
      casingRef.current?.setPoints(newPoints);
      lineRef.current?.setPoints(newPoints);
    },
  }));

  return (
    <>
      <Polyline ref={casingRef} points={points} color={colors.surface} width={8} zIndex={1} />
      <Polyline ref={lineRef} points={points} color={colors.primary} width={5} zIndex={2} />
    </>
  );
}
