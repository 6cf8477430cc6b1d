import { MINUTE_MS } from '@liftgate/domain/time';
import { useEffect, useState } from 'react';

import { useServices } from '../contexts/services-context';

/** The server's time in epoch milliseconds. Renders the caller again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNowMs(clock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = clock.onAdjust(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return nowMs;
}
