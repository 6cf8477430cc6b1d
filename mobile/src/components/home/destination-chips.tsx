import type { Waypoint } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { useDestinationSuggestions } from '../../hooks/addresses/use-destination-suggestions';
import { useAddSavedAddress } from '../../hooks/saved-addresses/use-add-saved-address';
import { useSavedAddresses } from '../../hooks/saved-addresses/use-saved-addresses';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { toWaypoint } from '../../utils/to-waypoint';
import { ADDRESS_ICONS } from '../addresses/address-icons';
import { CATEGORY_ICONS } from '../saved-addresses/category-icons';
import { Chip, ChipRow } from '../shared/chip';

/** Suggestions fill the row up to this count, which keeps the Add chip visible. */
const MIN_CHIP_COUNT = 3;
const MAX_RECENT_COUNT = 1;

function isLabelledKind(kind: string | undefined): kind is keyof typeof en.home.kinds {
  return kind !== undefined && kind in en.home.kinds;
}

/** One-tap destinations: the user's saved ones, then their latest and the nearest notable ones. */
export function DestinationChips() {
  const { t } = useTranslation(['home', 'savedAddresses', 'common']);
  const navigation = useAppNavigation();
  const addSavedAddress = useAddSavedAddress();
  const { data: savedAddresses = [], isFull } = useSavedAddresses();
  const { recents, notables } = useDestinationSuggestions(MAX_RECENT_COUNT);
  // The nearest school must not share its label with a saved address named "School".
  const suggestions = [...recents, ...(notables.data ?? [])]
    .map((suggestion) => ({
      ...suggestion,
      label: isLabelledKind(suggestion.kind) ? t(`kinds.${suggestion.kind}`) : suggestion.address,
    }))
    .filter(({ label }) => !savedAddresses.some(({ name }) => name === label))
    .slice(0, Math.max(0, MIN_CHIP_COUNT - savedAddresses.length));

  function openRequestForm(destination: Waypoint) {
    navigation.navigate('RequestRide', { destination: toWaypoint(destination) });
  }

  return (
    <ChipRow>
      {savedAddresses.map(({ id, name, category, waypoint }) => (
        <Chip
          key={id}
          icon={CATEGORY_ICONS[category]}
          label={name}
          accessibilityLabel={t('savedAddresses:rideTo', { name, address: waypoint.address })}
          onPress={() => openRequestForm(waypoint)}
        />
      ))}
      {suggestions.map(({ kind, label, ...destination }, index) => (
        <Chip
          key={index}
          icon={kind ? ADDRESS_ICONS[kind] : 'time-outline'}
          label={label}
          accessibilityLabel={t('rideTo', { address: destination.address })}
          onPress={() => openRequestForm(destination)}
        />
      ))}
      {isFull ? (
        <Chip
          icon="create-outline"
          label={t('common:actions.edit')}
          accessibilityLabel={t('savedAddresses:editPlaces')}
          onPress={() => navigation.navigate('SavedAddresses')}
        />
      ) : (
        <Chip
          icon="add"
          label={t('savedAddresses:add')}
          accessibilityLabel={t('savedAddresses:addPlace')}
          onPress={() => void addSavedAddress()}
        />
      )}
    </ChipRow>
  );
}
