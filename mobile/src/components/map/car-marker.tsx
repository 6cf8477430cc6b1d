import type { HeadedPosition } from '@liftgate/domain/route-progress';

import { useServices } from '../../contexts/services-context';
import { useGlidingPosition } from '../../hooks/tracking/use-gliding-position';
import { useTheme } from '../../hooks/use-theme';
import { CarView, HeadingView } from './marker-views';

interface CarMarkerProps {
  position: HeadedPosition;
  label: string;
  isStale: boolean;
}

/** Two markers, so that the arrow turns while the car icon stays upright. */
export function CarMarker({ position, label, isStale }: CarMarkerProps) {
  const { Marker } = useServices().map;
  const { isDark } = useTheme();
  const shownPosition = useGlidingPosition(position);
  const hasHeading = shownPosition.heading !== null;
  return (
    <>
      {!isStale && (
        <Marker
          key={`heading-${isDark}-${hasHeading}`}
          position={shownPosition}
          label={null}
          rotation={shownPosition.heading ?? 0}
          zIndex={3}
        >
          <HeadingView hasArrow={hasHeading} />
        </Marker>
      )}
      <Marker key={`car-${isDark}-${isStale}`} position={shownPosition} label={label} zIndex={4}>
        <CarView isStale={isStale} />
      </Marker>
    </>
  );
}
