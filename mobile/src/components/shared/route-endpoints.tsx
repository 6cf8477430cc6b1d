import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { createThemedStyles } from '../../hooks/use-theme';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface RouteEndpointsProps {
  /** `null` prompts for an address that is not chosen yet. */
  pickup: string | null;
  destination: string | null;
  onPressPickup?: () => void;
  onPressDestination?: () => void;
  /** Lines per address before it is truncated. Large text gets one more. */
  numberOfLines?: number;
}

export function RouteEndpoints({
  pickup,
  destination,
  onPressPickup,
  onPressDestination,
  numberOfLines = 2,
}: RouteEndpointsProps) {
  return (
    <View>
      <Endpoint
        kind="pickup"
        address={pickup}
        onPress={onPressPickup}
        numberOfLines={numberOfLines}
      />
      <Endpoint
        kind="destination"
        address={destination}
        onPress={onPressDestination}
        numberOfLines={numberOfLines}
      />
    </View>
  );
}

interface EndpointProps {
  kind: 'pickup' | 'destination';
  address: string | null;
  numberOfLines: number;
  onPress?: () => void;
}

function Endpoint({ kind, address, numberOfLines, onPress }: EndpointProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A ride's addresses are erased when its rider deletes their account.
  const text = address === '' ? t('route.removed') : (address ?? t(`route.prompts.${kind}`));
  const label = t(`route.${kind}`, { address: text });
  const lineCount = useHasLargeText() ? numberOfLines + 1 : numberOfLines;
  const isPickup = kind === 'pickup';

  const content = (
    <>
      <View style={styles.track}>
        <View style={[styles.line, !isPickup && styles.visibleLine]} />
        {isPickup ? (
          <View style={styles.ring} />
        ) : (
          <Icon name="location" size={16} color="primary" />
        )}
        <View style={[styles.line, isPickup && styles.visibleLine]} />
      </View>
      <Text
        variant="bodyStrong"
        color={address === null ? 'primary' : 'text'}
        numberOfLines={lineCount}
        accessibilityLabel={onPress ? undefined : label}
        style={[styles.address, onPress && styles.pressableAddress]}
      >
        {text}
      </Text>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable label={label} onPress={onPress} style={[styles.row, styles.pressableRow]}>
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressableRow: { minHeight: sizes.touchTarget },
  track: { width: 16, alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.border },
  ring: {
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 3.5,
    borderColor: colors.primary,
  },
  address: { flex: 1, marginVertical: spacing.xs },
  pressableAddress: { marginVertical: spacing.sm },
}));
