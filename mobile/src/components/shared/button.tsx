import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { floatingShadow, radii, sizes, spacing, type ColorName } from '../../constants/theme';
import { useIsOnline } from '../../hooks/use-is-online';
import { useTheme } from '../../hooks/use-theme';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ButtonColors {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text', border: 'border' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  floating: { background: 'surface', foreground: 'text', border: 'border' },
  text: { background: 'transparent', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveText: { background: 'transparent', foreground: 'error' },
} as const satisfies Record<string, ButtonColors>;

const SIZE_TEXT_VARIANTS = { small: 'bodyStrong', regular: 'button', large: 'subheading' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof SIZE_TEXT_VARIANTS;
  icon?: IconName;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the phone is offline. Set it on every submit. */
  requiresNetwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: keyof typeof VARIANT_COLORS,
  isUnavailable: boolean,
): ButtonColors {
  const variantColors = VARIANT_COLORS[variant];
  if (!isUnavailable) return variantColors;
  return {
    background: variantColors.background === 'transparent' ? 'transparent' : 'disabled',
    foreground: 'textSecondary',
  };
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  style,
}: ButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const {
    background,
    foreground,
    border = 'transparent',
  } = getButtonColors(variant, isUnavailable);

  return (
    <Pressable
      label={
        badgeCount > 0
          ? t('unreadLabel', { label: accessibilityLabel, count: badgeCount })
          : accessibilityLabel
      }
      onPress={onPress}
      disabled={isUnavailable || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        background === 'transparent' && styles.unfilled,
        variant === 'floating' && floatingShadow,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && (
          <Icon name={icon} size={18} color={variant === 'floating' ? 'primary' : foreground} />
        )}
        <Text variant={SIZE_TEXT_VARIANTS[size]} color={foreground} align="center">
          {label}
        </Text>
        <CountBadge count={badgeCount} />
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    paddingVertical: spacing.xs,
  },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.screen },
  large: { minHeight: sizes.largeButton, paddingHorizontal: spacing.xl },
  unfilled: { paddingHorizontal: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
});
