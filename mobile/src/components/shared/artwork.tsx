import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/use-theme';

const LANDSCAPES: Record<'header' | 'signIn', { light: number; dark: number }> = {
  header: {
    light: require('../../../assets/header-light.svg'),
    dark: require('../../../assets/header-dark.svg'),
  },
  signIn: {
    light: require('../../../assets/sign-in-light.svg'),
    dark: require('../../../assets/sign-in-dark.svg'),
  },
};

/** Fills its parent, anchored at the bottom so that the road is never cropped. */
export function Landscape({ scene }: { scene: keyof typeof LANDSCAPES }) {
  const { isDark } = useTheme();
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={LANDSCAPES[scene][isDark ? 'dark' : 'light']}
      contentFit="cover"
      contentPosition="bottom"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={require('../../../assets/logo.svg')}
      style={{ width: size, height: size }}
    />
  );
}
