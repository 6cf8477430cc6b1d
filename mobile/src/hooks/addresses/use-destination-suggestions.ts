import type { Waypoint } from '@liftgate/domain/geography';

import { isSameAddress } from '../../utils/is-same-address';
import { useHomeWaypoint } from '../rides/use-home-waypoint';
import { useSavedAddresses } from '../saved-addresses/use-saved-addresses';
import { useNotableDestinations } from './use-notable-destinations';
import { useRecentDestinations } from './use-recent-destinations';

/** Most rides repeat a destination or go to a saved one, so each suggestion needs several. */
const RIDES_PER_RECENT_DESTINATION = 5;

function excludeAddresses<Item extends Waypoint>(items: Item[], excluded: Waypoint[]): Item[] {
  return items.filter((item) => !excluded.some((other) => isSameAddress(item, other)));
}

/** Recent and notable destinations that the user has not saved. No address appears twice. */
export function useDestinationSuggestions(maxRecentCount: number) {
  const home = useHomeWaypoint();
  const savedWaypoints = (useSavedAddresses().data ?? []).map(({ waypoint }) => waypoint);
  const { data, error, refetch } = useNotableDestinations();
  const destinations = useRecentDestinations(maxRecentCount * RIDES_PER_RECENT_DESTINATION);
  const recents = excludeAddresses(destinations, [home, ...savedWaypoints])
    .slice(0, maxRecentCount)
    .map((recent) => ({
      ...recent,
      kind: data?.find((notable) => isSameAddress(notable, recent))?.kind,
    }));

  return {
    recents,
    notables: {
      data: data && excludeAddresses(data, [...savedWaypoints, ...recents]),
      error,
      refetch,
    },
  };
}
