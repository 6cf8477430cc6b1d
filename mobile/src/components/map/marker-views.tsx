import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { radii } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/use-theme';
import { IconFont } from '../shared/icon-font';

export type MarkerKind = 'pickup' | 'destination' | 'home' | 'user';

const HALO_SIZE = 68;

export function PlaceMarkerView({ kind }: { kind: MarkerKind }) {
  const { colors } = useTheme();
  const styles = useStyles();

  if (kind === 'user') {
    return (
      <View style={styles.userFrame}>
        <View style={styles.userHalo} />
        <View style={[styles.disc, styles.userDot]} />
      </View>
    );
  }
  if (kind === 'pickup') {
    return (
      <View style={[styles.disc, styles.pickupRing]}>
        <View style={styles.pickupHole} />
      </View>
    );
  }
  return (
    <View style={styles.disc}>
      <IconFont name={kind === 'home' ? 'home' : 'flag'} size={15} color={colors.onPrimary} />
    </View>
  );
}

export const CarView = memo(function CarView({ isStale }: { isStale: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.car, isStale && styles.staleCar]}>
      <IconFont name="car" size={20} color={colors.surface} />
    </View>
  );
});

/** The halo behind the car. Its arrow points north until the marker is rotated. */
export const HeadingView = memo(function HeadingView({ hasArrow }: { hasArrow: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg width={HALO_SIZE} height={HALO_SIZE} viewBox="-34 -34 68 68">
      <Circle r={32} fill={colors.primary} fillOpacity={0.2} />
      {hasArrow && (
        <Path
          d="M0 -32 11 -17H-11Z"
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 34,
    height: 34,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pickupRing: { width: 24, height: 24, borderWidth: 2 },
  pickupHole: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.surface },
  userFrame: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  userHalo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    opacity: 0.2,
  },
  userDot: { width: 20, height: 20, borderColor: colors.onHeader },
  car: { width: 42, height: 42, backgroundColor: colors.text },
  staleCar: { backgroundColor: colors.textSecondary },
}));
