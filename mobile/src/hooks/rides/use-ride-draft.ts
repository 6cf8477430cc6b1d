import type { Waypoint } from '@liftgate/domain/geography';
import type { Passenger } from '@liftgate/domain/passenger';
import type { TripInput } from '@liftgate/domain/ride-inputs';
import type { LocalDate } from '@liftgate/domain/time';
import { useState } from 'react';

import { useAddressPicker } from '../addresses/use-address-picker';

export interface RideDraft {
  pickup: Waypoint | null;
  destination: Waypoint | null;
  seats: number;
  /** `null` means now. */
  scheduledAt: number | null;
  note: string;
  /** As typed. `null` when the rider travels. */
  passenger: Passenger | null;
  pattern: 'once' | 'daily' | 'weekly';
  /** `null` follows the weekday of `scheduledAt`. */
  weekdays: number[] | null;
  /** `null` is four weeks from `scheduledAt`. */
  endDate: LocalDate | null;
}

export function useRideDraft(initialDraft: RideDraft) {
  const pickAddress = useAddressPicker();
  const [draft, setDraft] = useState(initialDraft);
  const { pickup, destination, seats } = draft;
  const trip: TripInput | null = pickup && destination && { pickup, destination, seats };

  function updateDraft(changes: Partial<RideDraft>) {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
  }

  async function pickEndpoint(purpose: 'pickup' | 'destination') {
    const waypoint = await pickAddress({ purpose });
    if (waypoint) updateDraft({ [purpose]: waypoint });
  }

  function swapEndpoints() {
    updateDraft({ pickup: destination, destination: pickup });
  }

  return { draft, trip, updateDraft, pickEndpoint, swapEndpoints };
}
