import { useCommunity } from '../../contexts/session-context';
import { formatDayAndTime } from '../../utils/format-time';
import { useNow } from '../use-now';

/** Returns a formatter for "Tomorrow, 07:40" in the community's time zone. */
export function useRideTimeFormatter(): (timeMs: number) => string {
  const { timeZone } = useCommunity();
  const nowMs = useNow();
  return (timeMs) => formatDayAndTime(timeMs, timeZone, nowMs);
}
