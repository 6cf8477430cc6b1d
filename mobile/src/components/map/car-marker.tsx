import { getTurnAngle, type HeadedPosition } from '@liftgate/domain/route-progress';
import { Fragment, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../contexts/services-context';
import { useTheme } from '../../hooks/use-theme';
import { CarView, HeadingView } from './marker-views';

interface CarMarkerProps {
  position: HeadedPosition;
  label: string;
  isStale: boolean;
}

/**
 * The sum of the turns so far, so that an animation takes the shorter way: a heading of 10 after 350
 * gives 370. A `null` heading keeps the last rotation.
 */
function useRotation(heading: number | null): number | null {
  const [last, setLast] = useState(heading === null ? null : { heading, rotation: heading });
  if (heading !== null && heading !== last?.heading) {
    const rotation = last ? last.rotation + getTurnAngle(last.heading, heading) : heading;
    setLast({ heading, rotation });
  }
  return last?.rotation ?? null;
}

/** Two markers, so that the arrow turns while the car icon stays upright. */
export function CarMarker({ position, label, isStale }: CarMarkerProps) {
  const { map } = useServices();
  const { isDark } = useTheme();
  const Marker = useReducedMotion() ? map.Marker : map.AnimatedMarker;
  const rotation = useRotation(position.heading);
  const hasArrow = rotation !== null;

  // One key for both: a marker that remounted alone would jump ahead of the other.
  return (
    <Fragment key={`${isDark}-${isStale}-${hasArrow}`}>
      {!isStale && (
        <Marker position={position} label={null} rotation={rotation ?? 0} zIndex={3}>
          <HeadingView hasArrow={hasArrow} />
        </Marker>
      )}
      <Marker position={position} label={label} zIndex={4}>
        <CarView isStale={isStale} />
      </Marker>
    </Fragment>
  );
}
