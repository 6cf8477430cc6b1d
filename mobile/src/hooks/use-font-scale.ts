import { useSyncExternalStore } from 'react';

import { MAX_FONT_SCALE } from '../constants/theme';
import { useServices } from '../contexts/services-context';

const LARGE_FONT_SCALE = 1.5;

/** The factor by which the phone's text size setting enlarges body text. */
export function useFontScale(): number {
  const { textSize } = useServices();
  return Math.min(useSyncExternalStore(textSize.onChange, textSize.getFontScale), MAX_FONT_SCALE);
}

/** Whether text is so large that columns of text must stack. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
