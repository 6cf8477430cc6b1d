import type { SavedCard } from '@liftgate/domain/documents/payment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { Icon } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

const FACE_HEIGHT = 188;
const RING_DIAMETER = 240;

export function SavedCardFace({ card: { brand, lastFourDigits } }: { card: SavedCard }) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  return (
    <Stack
      accessible
      role="img"
      aria-label={t('card.label', { brand, lastFourDigits })}
      justify="space-between"
      style={styles.face}
    >
      <View style={styles.ring} />
      <Row justify="space-between">
        <Text variant="heading" color="onHeader">
          {brand}
        </Text>
        <Icon name="card-outline" size={28} color="onHeader" />
      </Row>
      <Stack gap="none">
        <Text variant="headline" color="onHeader">
          {t('card.maskedNumber', { lastFourDigits })}
        </Text>
        <Text variant="label" color="onHeaderSecondary">
          {t('tiles.paysRides')}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: {
    minHeight: FACE_HEIGHT,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.floatingBar,
  },
  ring: {
    position: 'absolute',
    right: -RING_DIAMETER / 3,
    bottom: -RING_DIAMETER / 2,
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderRadius: radii.full,
    borderWidth: spacing.xxl,
    borderColor: colors.headerControl,
  },
}));
