import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, typography } from '../constants/theme';
import { useFontScale } from './use-font-scale';

const RIDE_BAR_TEXT_HEIGHT = typography.bodyStrong.lineHeight + typography.caption.lineHeight;

/** The distance from each screen edge at which content clears the system bars. */
export function useScreenPadding(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  return {
    top: Math.max(insets.top, spacing.sm) + spacing.sm,
    bottom: Math.max(insets.bottom, spacing.sm) + spacing.sm,
  };
}

/** What `MapScreen`'s floating controls and sheet cover of its map. */
export function useMapPadding(): { top: number; bottom: number } {
  return { top: useScreenPadding().top + sizes.touchTarget, bottom: radii.sheet };
}

/** The bottom padding that lets the end of a tab screen scroll clear of the floating ride bar. */
export function useRideBarClearance(): number {
  return sizes.rideBarClearance + RIDE_BAR_TEXT_HEIGHT * Math.max(0, useFontScale() - 1);
}
