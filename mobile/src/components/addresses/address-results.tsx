import type { AddressSuggestion } from '@liftgate/domain/address-search';
import { useTranslation } from 'react-i18next';

import { useAddressSearch } from '../../hooks/addresses/use-address-search';
import { useCoveredArea } from '../../hooks/addresses/use-covered-area';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { Button } from '../shared/button';
import { EmptyState } from '../shared/empty-state';
import { ListGroup } from '../shared/list-row';
import { QueryState } from '../shared/query-state';
import { SuggestionRow } from './address-row';

interface AddressResultsProps {
  query: string;
  onSelect: (suggestion: AddressSuggestion) => void;
  onChooseOnMap: () => void;
}

export function AddressResults({ query, onSelect, onChooseOnMap }: AddressResultsProps) {
  const { t } = useTranslation('addresses');
  const search = useAddressSearch(query);
  const areaName = useCoveredArea().data?.name;
  useScreenReaderMessage(search.data && t('search.resultCount', { count: search.data.length }));

  const mapAction = {
    label: t('chooseOnMap'),
    icon: 'map-outline',
    onPress: onChooseOnMap,
  } as const;
  const noMatch = (
    <EmptyState
      isCompact
      icon="search-outline"
      title={t('noMatch.title')}
      message={areaName ? t('noMatch.coveredArea', { areaName }) : t('noMatch.message')}
      action={mapAction}
    />
  );

  return (
    <QueryState query={search} empty={noMatch} isCompact>
      {(suggestions) => (
        <>
          <ListGroup>
            {suggestions.map((suggestion) => (
              <SuggestionRow
                key={`${suggestion.address} ${suggestion.lat} ${suggestion.lng}`}
                suggestion={suggestion}
                onSelect={onSelect}
              />
            ))}
          </ListGroup>
          <Button variant="text" size="small" {...mapAction} />
        </>
      )}
    </QueryState>
  );
}
