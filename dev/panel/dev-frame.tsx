import { Button } from '@liftgate/mobile/src/components/shared/button';
import { radii, spacing } from '@liftgate/mobile/src/constants/theme';
import { createThemedStyles } from '@liftgate/mobile/src/hooks/use-theme';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PANEL_WIDTH = 380;
const SIDE_BY_SIDE_WIDTH = PHONE_WIDTH + PANEL_WIDTH + 3 * spacing.lg;

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  panelAbove: {
    maxHeight: '50%',
    paddingTop: initialWindowMetrics?.insets.top,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  panelBeside: { width: PANEL_WIDTH },
  panelContent: { gap: spacing.lg, padding: spacing.md },
  fill: { flex: 1 },
  phone: {
    width: PHONE_WIDTH,
    maxHeight: PHONE_HEIGHT,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));

/** Gives the panel its own space: beside the app in a wide window, and above it on a phone. */
export function DevFrame({ panel, children }: { panel: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[styles.column, isWide && styles.row]}>
      <View style={isWide ? styles.panelBeside : styles.panelAbove}>
        {!isWide && (
          <Button
            label="Dev panel"
            variant="text"
            size="small"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {(isWide || isExpanded) && (
          <ScrollView contentContainerStyle={styles.panelContent}>{panel}</ScrollView>
        )}
      </View>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
    </View>
  );
}
