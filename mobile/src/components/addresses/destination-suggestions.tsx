import type { Waypoint } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { useNotableDestinations } from '../../hooks/addresses/use-notable-destinations';
import { useRecentDestinations } from '../../hooks/addresses/use-recent-destinations';
import { useHomeWaypoint } from '../../hooks/rides/use-home-waypoint';
import { isSameAddress } from '../../utils/is-same-address';
import { ListGroup } from '../shared/list-row';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { AddressRow, SuggestionRow } from './address-row';

const MAX_RECENT_COUNT = 4;

/** What an approved member sees before typing. No address appears twice. */
export function DestinationSuggestions({ onSelect }: { onSelect: (waypoint: Waypoint) => void }) {
  const { t } = useTranslation('addresses');
  const home = useHomeWaypoint();
  const recentDestinations = useRecentDestinations()
    .filter((destination) => !isSameAddress(destination, home))
    .slice(0, MAX_RECENT_COUNT);
  const { data, error, refetch } = useNotableDestinations();
  const notableDestinations = data?.filter(
    (notable) => !recentDestinations.some((recent) => isSameAddress(recent, notable)),
  );

  return (
    <>
      {recentDestinations.length > 0 && (
        <>
          <SectionHeading title={t('recent')} />
          <ListGroup>
            {recentDestinations.map((destination, index) => (
              <AddressRow
                key={index}
                icon="time-outline"
                tone="neutral"
                title={destination.address}
                position={destination}
                onPress={() => onSelect(destination)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {notableDestinations?.length !== 0 && (
        <>
          <SectionHeading title={t('nearby')} />
          <QueryState query={{ data: notableDestinations, error, refetch }} isCompact>
            {(suggestions) => (
              <ListGroup>
                {suggestions.map((suggestion, index) => (
                  <SuggestionRow key={index} suggestion={suggestion} onSelect={onSelect} />
                ))}
              </ListGroup>
            )}
          </QueryState>
        </>
      )}
    </>
  );
}
