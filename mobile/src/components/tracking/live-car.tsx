import type { Ride } from '@liftgate/domain/documents/ride';
import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';
import { getNextStop } from '@liftgate/domain/tracking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useTripProgress } from '../../hooks/tracking/use-trip-progress';
import { MARKER_ANIMATION_DURATION_MS } from '../../services/map/map-service';
import { CarMarker } from '../map/car-marker';

/** The map zooms in no further once the car is this close. */
const MIN_FOCUS_DISTANCE_KM = 0.25;

export interface CarFocus {
  /** What the camera fits. */
  points: Coordinates[];
  /** The route ahead of the car; empty when there is none. */
  routePoints: Coordinates[];
}

interface LiveCarProps {
  ride: Ride;
  /** Called when the route changes, and each time the remaining distance halves. */
  onFocusChange: (focus: CarFocus) => void;
  /** Called with the route ahead of the car, when the marker reaches each ping. */
  onMoveEnd: (routePoints: Coordinates[]) => void;
}

/** The only part of the map that renders on a ping. */
export function LiveCar({ ride, onFocusChange, onMoveEnd }: LiveCarProps) {
  const { t } = useTranslation('tracking');
  const { ping, pingStatus, route, progress } = useTripProgress(ride);
  const nextStop = getNextStop(ride);

  const distanceKm = ping && (progress?.distanceKm ?? getDistanceKm(ping, nextStop));
  const zoomStep =
    distanceKm === null ? null : Math.floor(Math.log2(Math.max(distanceKm, MIN_FOCUS_DISTANCE_KM)));
  const reportFocus = useEffectEvent(() => {
    const routePoints = progress?.remainingPoints ?? [];
    if (ping) onFocusChange({ points: [ping, nextStop, ...routePoints], routePoints });
  });
  useEffect(() => reportFocus(), [route?.polyline, zoomStep]);

  const moveDurationMs = useReducedMotion() ? 0 : MARKER_ANIMATION_DURATION_MS;
  const reportMoveEnd = useEffectEvent(() => {
    if (progress) onMoveEnd(progress.remainingPoints);
  });
  useEffect(() => {
    const timer = setTimeout(() => reportMoveEnd(), moveDurationMs);
    return () => clearTimeout(timer);
  }, [ping?.lat, ping?.lng, moveDurationMs]);

  if (!ping) return null;
  return <CarMarker position={ping} label={t('markers.car')} isStale={pingStatus === 'stale'} />;
}
