import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
