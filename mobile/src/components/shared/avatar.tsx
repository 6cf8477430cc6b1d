import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { getInitials } from '../../utils/format-text';
import { IconTile } from './icon';
import { Text } from './text';

const DIAMETERS = { small: 36, medium: 44, large: 60, huge: 88 } as const;
const AVATAR_TONES: readonly Tone[] = ['primary', 'info', 'warning'];

interface AvatarProps {
  /** `null` draws an anonymous figure. */
  name: string | null;
  photoUrl?: string | null;
  size?: keyof typeof DIAMETERS;
}

function getToneForName(name: string): Tone {
  const characterSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[characterSum % AVATAR_TONES.length] ?? 'primary';
}

/** Decorative: the name is always written beside it. */
export function Avatar({ name, photoUrl, size = 'medium' }: AvatarProps) {
  const { colors } = useTheme();
  const diameter = DIAMETERS[size];
  if (!name) return <IconTile name="person-outline" tone="neutral" size={diameter} isRound />;

  const { background, foreground } = tones[getToneForName(name)];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Text
        variant="bodyStrong"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: diameter * 0.36, lineHeight: diameter * 0.54 }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
