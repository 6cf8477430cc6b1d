import { memo } from 'react';
import { View } from 'react-native';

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
      <View style={styles.haloFrame}>
        <View style={styles.halo} />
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
  const styles = useStyles();
  return (
    <View style={styles.haloFrame}>
      <View style={styles.halo} />
      {hasArrow && <View style={styles.arrow} />}
    </View>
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
  haloFrame: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    opacity: 0.2,
  },
  // A square turned by 45°, of which the car's disc covers the lower half.
  arrow: {
    position: 'absolute',
    top: 6,
    width: 20,
    height: 20,
    borderRadius: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  userDot: { width: 20, height: 20, borderColor: colors.onHeader },
  car: { width: 42, height: 42, backgroundColor: colors.text },
  staleCar: { backgroundColor: colors.textSecondary },
}));
