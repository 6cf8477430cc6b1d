import type { EpochMs } from '@liftgate/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../contexts/services-context';
import { useUserDetails, useUserId } from '../../contexts/session-context';

type ReadMarker = 'announcementsReadUntil' | 'rulesReadUntil';

/** `readUntil` includes a write that is still pending, so a dismissal also works offline. */
export function useReadMarker(marker: ReadMarker) {
  const { store } = useServices();
  const userId = useUserId();
  const storedTime = useUserDetails()[marker];
  const mutation = useMutation({
    mutationFn: (time: EpochMs) => store.updateDocument('userDetails', userId, { [marker]: time }),
    // A failed write only shows the notice again.
    onError: (error) => console.warn(`Updating ${marker} failed.`, error),
  });
  const readUntil = Math.max(storedTime, mutation.isError ? 0 : (mutation.variables ?? 0));

  function markReadUntil(time: EpochMs): void {
    if (time > readUntil) mutation.mutate(time);
  }

  return { readUntil, markReadUntil };
}

/** Advances the marker to `time`, the date of what the calling screen shows. */
export function useMarkShownAsRead(marker: ReadMarker, time: EpochMs | null): void {
  const { markReadUntil } = useReadMarker(marker);
  const markShown = useEffectEvent(markReadUntil);
  useEffect(() => {
    if (time !== null) markShown(time);
  }, [time]);
}
