import { type LocalDate, toLocalDate } from '@liftgate/domain/time';

import { useCommunity } from '../contexts/session-context';
import { useNow } from './use-now';

/** Today's date in the community's time zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(), useCommunity().timeZone);
}
