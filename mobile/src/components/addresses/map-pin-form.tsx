import type { Coordinates, Waypoint } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { radii } from '../../constants/theme';
import { useMapPin } from '../../hooks/addresses/use-map-pin';
import type { AddressPurpose } from '../../navigation/address-routes';
import { MapCanvas } from '../map/map-canvas';
import { Button } from '../shared/button';
import { MapScreen } from '../shared/map-screen';
import { Notice } from '../shared/notice';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { TextField } from '../shared/text-field';
import { CenterPin } from './center-pin';
import { MapCredit } from './map-credit';

interface MapPinFormProps {
  purpose: AddressPurpose;
  initialPosition: Coordinates;
  initialLabel: string | null;
  onConfirm: (waypoint: Waypoint) => void;
}

export function MapPinForm({ purpose, initialPosition, initialLabel, onConfirm }: MapPinFormProps) {
  const { t } = useTranslation(['addresses', 'common']);
  const pin = useMapPin(initialPosition, initialLabel);

  function confirmPin() {
    const waypoint = pin.submitPin();
    if (waypoint) onConfirm(waypoint);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <MapScreen
        map={
          <>
            <MapCanvas
              focus={[initialPosition]}
              padding={{ bottom: radii.sheet }}
              onCenterChange={pin.setPosition}
            />
            <CenterPin bottomPadding={radii.sheet} />
          </>
        }
        footer={
          <Button
            label={t(`map.confirm.${purpose}`)}
            isLoading={pin.isLabelLoading}
            onPress={confirmPin}
          />
        }
      >
        <Stack gap="none">
          <Text role="heading" variant="heading">
            {t('chooseOnMap')}
          </Text>
          <Text color="textSecondary">{t('map.instruction')}</Text>
        </Stack>
        <TextField
          label={t('map.label')}
          icon="location-outline"
          value={pin.label}
          onChangeText={pin.setLabel}
          placeholder={pin.isLabelLoading ? t('map.loading') : t('map.placeholder')}
          hint={pin.nearest.data?.locality ?? t('map.hint')}
          error={pin.labelError}
          returnKeyType="done"
        />
        {pin.nearest.data === null && <Notice tone="warning" message={t('map.noStreet')} />}
        {pin.nearest.isError && (
          <Notice
            tone="warning"
            message={t('map.lookupFailed')}
            action={{ label: t('common:actions.retry'), onPress: () => void pin.nearest.refetch() }}
          />
        )}
        <MapCredit />
      </MapScreen>
    </KeyboardAvoidingView>
  );
}
