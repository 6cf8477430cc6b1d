import { useTranslation } from 'react-i18next';

import { MapCanvas } from '../../components/map/map-canvas';
import { PlaceMarker } from '../../components/map/place-marker';
import { RadiusCircle } from '../../components/map/radius-circle';
import { Button } from '../../components/shared/button';
import { ListGroup, ListRow } from '../../components/shared/list-row';
import { MapScreen } from '../../components/shared/map-screen';
import { ErrorNotice } from '../../components/shared/notice';
import { Stack } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { useCommunity, useUserDetails } from '../../contexts/session-context';
import { useHomeAddress } from '../../hooks/profile/use-home-address';
import { useMapPadding } from '../../hooks/use-screen-padding';
import { getCircleBounds } from '../../services/map/map-projection';
import { getErrorReason } from '../../utils/error-message';

export function HomeAddressScreen() {
  const { t } = useTranslation('profile');
  const { gate, radiusKm } = useCommunity();
  const { home } = useUserDetails();
  const padding = useMapPadding();
  const { chooseHome, clearHome, isSaving, error } = useHomeAddress();
  const isRadiusShown = home === null || getErrorReason(error) === 'homeOutsideCommunity';

  return (
    <MapScreen
      map={
        <MapCanvas
          focus={isRadiusShown ? getCircleBounds(gate, radiusKm) : [home]}
          padding={padding}
        >
          {isRadiusShown && <RadiusCircle center={gate} radiusKm={radiusKm} />}
          <PlaceMarker kind="home" position={home ?? gate} />
        </MapCanvas>
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t(home ? 'home.change' : 'home.set')}
            onPress={chooseHome}
            isLoading={isSaving}
            requiresNetwork
          />
          {home && (
            <Button
              label={t('home.clear')}
              variant="text"
              size="small"
              onPress={clearHome}
              isDisabled={isSaving}
              requiresNetwork
            />
          )}
        </>
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t('home.title')}
        </Text>
        <Text color="textSecondary">{t('home.intro', { radiusKm })}</Text>
      </Stack>
      <ListGroup>
        <ListRow
          icon="home-outline"
          title={(home ?? gate).address}
          subtitle={t(home ? 'home.private' : 'home.gate')}
        />
      </ListGroup>
    </MapScreen>
  );
}
