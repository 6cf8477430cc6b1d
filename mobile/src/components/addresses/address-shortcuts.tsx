import type { Coordinates, Waypoint } from '@liftgate/domain/geography';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useSession } from '../../contexts/session-context';
import { useDevicePosition } from '../../hooks/use-device-position';
import { useOpenSettings } from '../../hooks/use-open-settings';
import { useTheme } from '../../hooks/use-theme';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';

interface AddressShortcutsProps {
  hasHome: boolean;
  hasLocation: boolean;
  onSelect: (waypoint: Waypoint) => void;
  onChooseOnMap: (position?: Coordinates) => void;
}

export function AddressShortcuts({
  hasHome,
  hasLocation,
  onSelect,
  onChooseOnMap,
}: AddressShortcutsProps) {
  const { t } = useTranslation('addresses');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const openSettings = useOpenSettings();
  const { userDetails, community } = useSession();
  const { permission, locateDevice } = useDevicePosition();
  const locating = useMutation({ mutationFn: locateDevice });

  const home = userDetails.home ?? community?.gate;
  const hasLocatingFailed = locating.isError || locating.data === null;
  const needsSettings = permission === 'denied' || permission === 'disabled';

  // A phone's position can be a street away, so the user checks it on the map.
  function showPositionOnMap() {
    locating.mutate(undefined, {
      onSuccess(position) {
        // A slow fix must not move a map that the user has opened in the meantime.
        if (position && navigation.isFocused()) onChooseOnMap(position);
      },
    });
  }

  return (
    <>
      <ListGroup>
        {hasHome && home && (
          <ListRow
            icon="home-outline"
            title={t('home')}
            subtitle={home.address}
            onPress={() => onSelect(home)}
          />
        )}
        {hasLocation && (
          <ListRow
            icon="navigate-outline"
            title={t('location.use')}
            isDisabled={locating.isPending}
            trailing={locating.isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
            onPress={showPositionOnMap}
          />
        )}
        <ListRow icon="map-outline" title={t('chooseOnMap')} onPress={() => onChooseOnMap()} />
      </ListGroup>
      {hasLocatingFailed && (
        <Notice
          tone="warning"
          message={needsSettings ? t('location.denied') : t('location.unavailable')}
          action={
            needsSettings ? { label: t('location.openSettings'), onPress: openSettings } : undefined
          }
        />
      )}
    </>
  );
}
