import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';

/** The rounded top edge of the surface that overlaps a dark header. */
export function SurfaceEdge() {
  return <View style={useStyles().edge} />;
}

const useStyles = createThemedStyles((colors) => ({
  edge: {
    height: radii.sheet,
    // Covers the hairline that fractional heights leave under the artwork.
    marginBottom: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
