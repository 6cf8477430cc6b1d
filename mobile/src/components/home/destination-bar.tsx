import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useAddressPicker } from '../../hooks/addresses/use-address-picker';
import { createThemedStyles } from '../../hooks/use-theme';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { PickupTimePicker } from '../rides/pickup-time-picker';
import { Chip } from '../shared/chip';
import { Icon } from '../shared/icon';
import { Pressable } from '../shared/pressable';
import { Text } from '../shared/text';

/** Starts a request from its destination, or from its time. */
export function DestinationBar() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const pickAddress = useAddressPicker();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function startRequest(scheduledAt?: number) {
    setIsPickerOpen(false);
    const destination = await pickAddress({ purpose: 'destination' });
    if (destination) navigation.navigate('RequestRide', { destination, scheduledAt });
  }

  return (
    <View style={styles.bar}>
      <Pressable label={t('whereTo')} onPress={() => void startRequest()} style={styles.search}>
        <Icon name="search-outline" size={22} color="primary" />
        <Text variant="subheading" maxFontSizeMultiplier={1.5}>
          {t('whereTo')}
        </Text>
      </Pressable>
      <Chip
        icon="time-outline"
        label={t('later')}
        accessibilityLabel={t('laterLabel')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickupTimePicker
          valueMs={null}
          onConfirm={(timeMs) => void startRequest(timeMs)}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  search: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.screen,
  },
}));
