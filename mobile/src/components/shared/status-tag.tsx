import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** For a price. */
  isLarge?: boolean;
}

export function StatusTag({ label, tone = 'primary', icon, isLarge = false }: StatusTagProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant={isLarge ? 'button' : 'captionStrong'} color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.full },
});
