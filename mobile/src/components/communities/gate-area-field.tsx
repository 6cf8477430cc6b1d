import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@liftgate/domain/community-inputs';
import type { Waypoint } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { getCircleBounds } from '../../services/map/map-projection';
import { MapCanvas } from '../map/map-canvas';
import { PlaceMarker } from '../map/place-marker';
import { RadiusCircle } from '../map/radius-circle';
import { FieldError } from '../shared/field-error';
import { ListGroup, ListRow } from '../shared/list-row';
import { Stack } from '../shared/stack';
import { Stepper } from '../shared/stepper';

interface GateAreaFieldProps {
  gate: Waypoint | null;
  radiusKm: number;
  hasError: boolean;
  onChooseGate: () => void;
  onChangeRadius: (radiusKm: number) => void;
}

export function GateAreaField(props: GateAreaFieldProps) {
  const { t } = useTranslation('communities');
  const { gate, radiusKm, hasError, onChooseGate, onChangeRadius } = props;
  return (
    <Stack gap="xs">
      <ListGroup>
        <ListRow
          icon="location-outline"
          title={t('create.gate')}
          subtitle={gate?.address ?? t('create.gatePrompt')}
          onPress={onChooseGate}
        />
        {gate && (
          <View>
            <View style={styles.map}>
              <MapCanvas focus={getCircleBounds(gate, radiusKm)}>
                <RadiusCircle center={gate} radiusKm={radiusKm} />
                <PlaceMarker kind="home" position={gate} label={t('create.gateMarker')} />
              </MapCanvas>
            </View>
            <ListRow
              title={t('create.radius')}
              subtitle={t('create.radiusHint', { radiusKm })}
              trailing={
                <Stepper
                  label={t('create.radiusLabel')}
                  value={radiusKm}
                  min={MIN_RADIUS_KM}
                  max={MAX_RADIUS_KM}
                  onChange={onChangeRadius}
                />
              }
            />
          </View>
        )}
      </ListGroup>
      {hasError && <FieldError message={t('create.gateRequired')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 220,
    marginTop: spacing.lg,
    borderRadius: radii.input,
    overflow: 'hidden',
    // A drag over the map scrolls the form.
    pointerEvents: 'none',
  },
});
