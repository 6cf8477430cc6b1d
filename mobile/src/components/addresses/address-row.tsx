import type { AddressSuggestion } from '@liftgate/domain/address-search';
import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/session-context';
import { formatDistance } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { ListRow, type ListRowProps } from '../shared/list-row';
import { Text } from '../shared/text';
import { ADDRESS_ICONS } from './address-icons';

interface AddressRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  position: Coordinates;
  onPress: () => void;
}

/** Shows the straight-line distance from the gate, for a member of a community. */
export function AddressRow({ position, ...rowProps }: AddressRowProps) {
  const { community } = useSession();
  const distance = community && formatDistance(getDistanceKm(community.gate, position));
  return (
    <ListRow
      {...rowProps}
      titleLineCount={3}
      accessibilityLabel={[rowProps.title, rowProps.subtitle, distance].filter(Boolean).join(', ')}
      trailing={
        distance && (
          <Text variant="caption" color="textSecondary">
            {distance}
          </Text>
        )
      }
    />
  );
}

interface SuggestionRowProps {
  suggestion: AddressSuggestion;
  onSelect: (suggestion: AddressSuggestion) => void;
}

export function SuggestionRow({ suggestion, onSelect }: SuggestionRowProps) {
  const { t } = useTranslation('addresses');
  const { address, kind, locality, isApproximate } = suggestion;
  return (
    <AddressRow
      title={address}
      subtitle={joinDetails(locality, isApproximate && t('search.approximate'))}
      icon={ADDRESS_ICONS[kind]}
      position={suggestion}
      onPress={() => onSelect(suggestion)}
    />
  );
}
