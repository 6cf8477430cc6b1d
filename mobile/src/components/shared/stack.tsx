import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

/** A column with a themed gap. */
export function Stack({ gap = 'md', align, justify, fill, wrap, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

/** A row with a themed gap, centred vertically. */
export function Row({ align = 'center', style, ...props }: StackProps) {
  return <Stack align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
