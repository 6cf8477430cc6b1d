import { View } from 'react-native';

import { radii, tones, type ColorName, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { IconFont } from './icon-font';

export type IconName = keyof typeof IconFont.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <IconFont name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone = 'primary', size = 40, isRound = false }: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radii.full : radii.input,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon
        name={name}
        size={Math.round(size * 0.48)}
        color={tone === 'primary' ? 'primary' : foreground}
      />
    </View>
  );
}
