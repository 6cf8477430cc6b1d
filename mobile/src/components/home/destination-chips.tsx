import { useTranslation } from 'react-i18next';

import { useNotableDestinations } from '../../hooks/addresses/use-notable-destinations';
import { useRecentDestinations } from '../../hooks/addresses/use-recent-destinations';
import { useHomeWaypoint } from '../../hooks/rides/use-home-waypoint';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { isSameAddress } from '../../utils/is-same-address';
import { toWaypoint } from '../../utils/to-waypoint';
import { ADDRESS_ICONS } from '../addresses/address-icons';
import { Chip, ChipRow } from '../shared/chip';

const MAX_CHIP_COUNT = 8;
const MAX_RECENT_COUNT = 2;

function isLabelledKind(kind: string | undefined): kind is keyof typeof en.home.kinds {
  return kind !== undefined && kind in en.home.kinds;
}

/** One-tap destinations: the user's latest, then the nearest school, station, airport and shops. */
export function DestinationChips() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const home = useHomeWaypoint();
  const { data: notables = [] } = useNotableDestinations();
  const recents = useRecentDestinations()
    .filter((recent) => !isSameAddress(recent, home))
    .slice(0, MAX_RECENT_COUNT);
  const destinations = [
    ...recents,
    ...notables.filter((notable) => !recents.some((recent) => isSameAddress(recent, notable))),
  ].slice(0, MAX_CHIP_COUNT);
  if (destinations.length === 0) return null;

  return (
    <ChipRow>
      {destinations.map((destination, index) => {
        const kind = notables.find((notable) => isSameAddress(notable, destination))?.kind;
        return (
          <Chip
            key={index}
            icon={kind ? ADDRESS_ICONS[kind] : 'time-outline'}
            label={isLabelledKind(kind) ? t(`kinds.${kind}`) : destination.address}
            accessibilityLabel={t('rideTo', { address: destination.address })}
            onPress={() =>
              navigation.navigate('RequestRide', { destination: toWaypoint(destination) })
            }
          />
        );
      })}
    </ChipRow>
  );
}
