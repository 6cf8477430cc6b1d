import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-font-scale';

const MIN_REGULAR_WIDTH = 340;

/** Whether the screen, relative to its text size, is too narrow for a control beside a name. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
