import {
  getTurnAngle,
  type HeadedPosition,
  interpolateCoordinates,
} from '@liftgate/domain/route-progress';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const GLIDE_DURATION_MS = 1500;

/** Turns the shorter way round, and keeps the last heading while the car is stationary. */
function interpolateHeading(from: number | null, to: number | null, fraction: number) {
  if (from === null || to === null) return to ?? from;
  return (from + getTurnAngle(from, to) * fraction + 360) % 360;
}

function interpolatePosition(from: HeadedPosition, to: HeadedPosition, fraction: number) {
  return {
    ...interpolateCoordinates(from, to, fraction),
    heading: interpolateHeading(from.heading, to.heading, fraction),
  };
}

/**
 * Moves towards each new position frame by frame. This runs in JavaScript because Google Maps on
 * iOS has no command that animates a marker.
 */
export function useGlidingPosition({ lat, lng, heading }: HeadedPosition): HeadedPosition {
  const isMotionReduced = useReducedMotion();
  const [position, setPosition] = useState({ lat, lng, heading });
  const positionRef = useRef(position);

  useEffect(() => {
    const from = positionRef.current;
    const isUnchanged = from.lat === lat && from.lng === lng && from.heading === heading;
    if (isMotionReduced || isUnchanged) return;

    const startTime = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const fraction = Math.min(1, (performance.now() - startTime) / GLIDE_DURATION_MS);
      const easedFraction = 1 - (1 - fraction) ** 2;
      positionRef.current = interpolatePosition(from, { lat, lng, heading }, easedFraction);
      setPosition(positionRef.current);
      if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, heading, isMotionReduced]);

  return isMotionReduced ? { lat, lng, heading } : position;
}
