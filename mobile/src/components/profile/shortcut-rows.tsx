import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ListGroup, ListRow } from '../shared/list-row';

const SHORTCUTS = [
  { routeName: 'SavedAddresses', ns: 'savedAddresses', icon: 'bookmark-outline' },
  { routeName: 'TrustedDrivers', ns: 'trustedDrivers', icon: 'shield-checkmark-outline' },
  { routeName: 'Commutes', ns: 'commutes', icon: 'trail-sign-outline' },
] as const;

export function ShortcutRows() {
  const { t } = useTranslation(['savedAddresses', 'trustedDrivers', 'commutes']);
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      {SHORTCUTS.map(({ routeName, ns, icon }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(`${ns}:title`)}
          subtitle={t(`${ns}:menuHint`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListGroup>
  );
}
