import type { ComponentProps } from 'react';

import { typography, type TextVariant } from '../../constants/theme';
import { useFontScale } from '../../hooks/use-font-scale';
import { Icon } from './icon';
import { Stack } from './stack';

interface LineIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** An icon centred on the first line of the adjacent `textVariant` text, at any font scale. */
export function LineIcon({ textVariant, ...iconProps }: LineIconProps) {
  const lineHeight = typography[textVariant].lineHeight * useFontScale();
  return (
    <Stack justify="center" style={{ minHeight: lineHeight }}>
      <Icon {...iconProps} />
    </Stack>
  );
}
