import { type Coordinates, type Waypoint, waypointSchema } from '@liftgate/domain/geography';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../contexts/api-context';
import { getValidationMessage } from '../../utils/validation-message';
import { LOOKUP_GC_TIME_MS } from './use-address-search';

/** The label follows the pin until the user writes their own, which then survives every pan. */
export function useMapPin(initialPosition: Coordinates, initialLabel: string | null) {
  const api = useApi();
  const [{ lat, lng }, setPosition] = useState(initialPosition);
  const [ownLabel, setOwnLabel] = useState(initialLabel);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nearest = useQuery(
    api.addresses.getNearestAddress.queryOptions({ lat, lng }, { gcTime: LOOKUP_GC_TIME_MS }),
  );

  const label = ownLabel ?? nearest.data?.address ?? '';
  const isLabelLoading = ownLabel === null && nearest.isLoading;
  const result = waypointSchema.safeParse({ address: label, lat, lng });
  const errorKey = hasSubmitted && !isLabelLoading ? result.error?.issues[0]?.message : undefined;

  /** Returns `null`, and reveals `labelError`, if the label is invalid. */
  function submitPin(): Waypoint | null {
    setHasSubmitted(true);
    return result.data ?? null;
  }

  return {
    label,
    labelError: getValidationMessage(errorKey),
    isLabelLoading,
    nearest,
    setLabel: setOwnLabel,
    setPosition,
    submitPin,
  };
}
