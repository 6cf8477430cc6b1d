import type { SavedAddress } from '@liftgate/domain/documents/saved-address';

import { ListGroup, ListRow } from '../shared/list-row';
import { CATEGORY_ICONS } from './category-icons';

interface SavedAddressListProps {
  addresses: SavedAddress[];
  onSelect: (address: SavedAddress) => void;
}

export function SavedAddressList({ addresses, onSelect }: SavedAddressListProps) {
  return (
    <ListGroup>
      {addresses.map((address) => (
        <ListRow
          key={address.id}
          icon={CATEGORY_ICONS[address.category]}
          title={address.name}
          subtitle={address.waypoint.address}
          onPress={() => onSelect(address)}
        />
      ))}
    </ListGroup>
  );
}
