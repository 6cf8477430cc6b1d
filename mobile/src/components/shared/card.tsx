import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { Pressable } from './pressable';

interface CardProps {
  children: ReactNode;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ isHighlighted = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]} {...props} />;
}

/** A screen reader treats the card as one control, so it must contain no other. */
export function PressableCard({
  isHighlighted = false,
  style,
  ...props
}: CardProps & { label: string; onPress: () => void }) {
  const styles = useStyles();
  return <Pressable style={[styles.card, isHighlighted && styles.highlighted, style]} {...props} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary },
  divider: { height: 1, backgroundColor: colors.border },
}));
