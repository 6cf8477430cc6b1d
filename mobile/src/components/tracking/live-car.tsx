import type { Ride } from '@liftgate/domain/documents/ride';
import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';
import { getNextStop } from '@liftgate/domain/tracking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useTripProgress } from '../../hooks/tracking/use-trip-progress';
import { CarMarker } from '../map/car-marker';
import { RouteLine } from '../map/route-line';

/** The map zooms in no further once the car is this close. */
const MIN_FOCUS_DISTANCE_KM = 0.25;

interface LiveCarProps {
  ride: Ride;
  /** Called when the route changes, and each time the remaining distance halves. */
  onFocusChange: (points: Coordinates[]) => void;
}

/** The car and the route ahead of it: the only part of the map that renders on a ping. */
export function LiveCar({ ride, onFocusChange }: LiveCarProps) {
  const { t } = useTranslation('tracking');
  const { ping, pingStatus, route, progress } = useTripProgress(ride);
  const nextStop = getNextStop(ride);

  const distanceKm = ping && (progress?.distanceKm ?? getDistanceKm(ping, nextStop));
  const zoomStep =
    distanceKm === null ? null : Math.floor(Math.log2(Math.max(distanceKm, MIN_FOCUS_DISTANCE_KM)));
  const reportFocus = useEffectEvent(() => {
    if (ping) onFocusChange([ping, nextStop, ...(progress?.remainingPoints ?? [])]);
  });
  useEffect(() => reportFocus(), [route?.polyline, zoomStep]);

  if (!ping) return null;
  return (
    <>
      {progress && <RouteLine points={progress.remainingPoints} />}
      <CarMarker position={ping} label={t('markers.car')} isStale={pingStatus === 'stale'} />
    </>
  );
}
