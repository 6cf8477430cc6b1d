import type { AddressSuggestion } from '@liftgate/domain/address-search';
import { type Coordinates, getDistanceKm } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/session-context';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { formatDistance } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { ListRow, type ListRowProps } from '../shared/list-row';
import { Text } from '../shared/text';
import { ADDRESS_ICONS } from './address-icons';

/** A shorter distance would be formatted as "0.0 km". */
const MIN_SHOWN_DISTANCE_KM = 0.05;

interface AddressRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  position: Coordinates;
  onPress: () => void;
}

/** Shows the straight-line distance from the gate, for a member of a community. */
export function AddressRow({ position, subtitle, ...rowProps }: AddressRowProps) {
  const hasLargeText = useHasLargeText();
  const { community } = useSession();
  const distanceKm = community ? getDistanceKm(community.gate, position) : 0;
  const distance = distanceKm >= MIN_SHOWN_DISTANCE_KM && formatDistance(distanceKm);
  return (
    <ListRow
      {...rowProps}
      titleLineCount={3}
      subtitle={hasLargeText ? joinDetails(subtitle, distance) : subtitle}
      accessibilityLabel={[rowProps.title, subtitle, distance].filter(Boolean).join(', ')}
      trailing={
        !hasLargeText &&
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
