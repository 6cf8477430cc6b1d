import { getDistanceKm } from '@liftgate/domain/geography';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useHomeWaypoint } from '../../hooks/rides/use-home-waypoint';
import { useDevicePosition } from '../../hooks/use-device-position';
import { useOpenSettings } from '../../hooks/use-open-settings';
import { useMapPadding } from '../../hooks/use-screen-padding';
import { MapCanvas, type MapCanvasHandle } from '../map/map-canvas';
import { PlaceMarker } from '../map/place-marker';
import { IconButton } from '../shared/icon-button';
import { useOverlays } from '../shared/overlay-provider';

const MARKER_OVERLAP_DISTANCE_KM = 0.05;

/** Centred on the user's position, or on their home while the position is unknown. */
export function HomeMap() {
  const { t } = useTranslation('home');
  const openSettings = useOpenSettings();
  const { showConfirmation } = useOverlays();
  const home = useHomeWaypoint();
  const { position, locateDevice } = useDevicePosition();
  const padding = useMapPadding();
  const mapRef = useRef<MapCanvasHandle>(null);
  const isAtHome = position !== null && getDistanceKm(position, home) < MARKER_OVERLAP_DISTANCE_KM;

  async function showPosition() {
    const foundPosition = await locateDevice();
    mapRef.current?.recenter();
    if (foundPosition) return;

    const shouldOpenSettings = await showConfirmation({
      title: t('locationOff.title'),
      message: t('locationOff.message'),
      confirmLabel: t('locationOff.confirm'),
      cancelLabel: t('locationOff.cancel'),
    });
    if (shouldOpenSettings) openSettings();
  }

  return (
    <>
      <MapCanvas ref={mapRef} focus={[position ?? home]} padding={padding}>
        {!isAtHome && <PlaceMarker kind="home" position={home} />}
        {position && <PlaceMarker kind="user" position={position} />}
      </MapCanvas>
      <View style={styles.locateButton}>
        <IconButton
          icon="locate-outline"
          variant="floating"
          label={t('locate')}
          onPress={() => void showPosition()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  locateButton: { position: 'absolute', right: spacing.screen, bottom: radii.sheet + spacing.xl },
});
