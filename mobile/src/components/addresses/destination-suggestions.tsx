import type { Waypoint } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { useDestinationSuggestions } from '../../hooks/addresses/use-destination-suggestions';
import { ListGroup } from '../shared/list-row';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { AddressRow, SuggestionRow } from './address-row';

const MAX_RECENT_COUNT = 4;

/** What an approved member sees before typing. No address appears twice. */
export function DestinationSuggestions({ onSelect }: { onSelect: (waypoint: Waypoint) => void }) {
  const { t } = useTranslation('addresses');
  const { recents, notables } = useDestinationSuggestions(MAX_RECENT_COUNT);

  return (
    <>
      {recents.length > 0 && (
        <>
          <SectionHeading title={t('recent')} />
          <ListGroup>
            {recents.map((destination, index) => (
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
      {notables.data?.length !== 0 && (
        <>
          <SectionHeading title={t('nearby')} />
          <QueryState query={notables} isCompact>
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
