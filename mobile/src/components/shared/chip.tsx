import type { ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useFontScale, useHasLargeText } from '../../hooks/use-font-scale';
import { createThemedStyles } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const MAX_CHIP_WIDTH = 256;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps) {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const maxWidth = Math.min(MAX_CHIP_WIDTH * useFontScale(), windowWidth - 2 * spacing.screen);
  const lineCount = useHasLargeText() ? 2 : 1;
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      label={accessibilityLabel}
      onPress={onPress}
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      style={[styles.chip, { maxWidth }, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={lineCount}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Scrolls sideways to the screen's edges, through the screen margin. */
export function ChipRow({
  children,
  role,
  ref,
}: {
  children: ReactNode;
  role?: 'tablist' | 'radiogroup';
  ref?: Ref<ScrollView>;
}) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
