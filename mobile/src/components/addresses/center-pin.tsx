import { View } from 'react-native';

import { floatingShadow, radii } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';

const HEAD_SIZE = 36;
const STEM_HEIGHT = 18;
const SHADOW_HEIGHT = 6;

/** Stays still while the map moves under it. Its tip marks the middle of the uncovered map. */
export function CenterPin({ bottomPadding }: { bottomPadding: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.overlay, { bottom: bottomPadding }]}>
      <View style={styles.shadow} />
      <View style={styles.pin}>
        <View style={styles.head}>
          <View style={styles.hole} />
        </View>
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
    ...floatingShadow,
  },
  hole: { width: 12, height: 12, borderRadius: radii.full, backgroundColor: colors.onPrimary },
  stem: { width: 3, height: STEM_HEIGHT, backgroundColor: colors.primary },
  shadow: {
    width: SHADOW_HEIGHT * 2,
    height: SHADOW_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.text,
    opacity: 0.3,
  },
}));
