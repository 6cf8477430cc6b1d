import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useRideBarClearance, useScreenPadding } from '../../hooks/use-screen-padding';
import { createThemedStyles } from '../../hooks/use-theme';
import { GoBackButton } from './go-back-button';
import { MapSheet } from './map-sheet';
import { ScreenFooter } from './screen-footer';
import { ScreenStatusBar } from './screen-status-bar';

/** Under the floating controls: room for two markers and the map's credit. */
const MIN_MAP_HEIGHT = 100;

interface MapScreenProps {
  /** Fills the area above the sheet, which overlaps its bottom edge by `radii.sheet`. */
  map: ReactNode;
  /** Defaults to a floating back button. */
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** The share of the height above the footer that the resting sheet may cover. */
  maxSheetRatio?: number;
  /** When this changes, the sheet returns to its resting height and to the top of its content. */
  sheetKey?: string;
  /** The main action, fixed under the sheet. */
  footer?: ReactNode;
  /** Leaves room for the ride bar instead of the home indicator. */
  isTabScreen?: boolean;
  children: ReactNode;
}

export function MapScreen({
  map,
  topLeft = <GoBackButton variant="floating" />,
  topRight,
  maxSheetRatio = 0.66,
  sheetKey,
  footer,
  isTabScreen = false,
  children,
}: MapScreenProps) {
  const styles = useStyles();
  const padding = useScreenPadding();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const rideBarClearance = useRideBarClearance();
  const edgePadding = isTabScreen ? rideBarClearance : padding.bottom;
  const heightUnderControls = height - padding.top - sizes.touchTarget;

  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View style={styles.fill}>{map}</View>
        <View style={[styles.controls, { top: padding.top }]}>
          <View style={styles.leftControl}>{topLeft}</View>
          {topRight}
        </View>
        <MapSheet
          key={sheetKey}
          restingHeight={Math.min(height * maxSheetRatio, heightUnderControls - MIN_MAP_HEIGHT)}
          expandedHeight={heightUnderControls - spacing.md}
          bottomPadding={footer ? spacing.lg : edgePadding}
        >
          {children}
        </MapSheet>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  leftControl: { flexShrink: 1 },
}));
