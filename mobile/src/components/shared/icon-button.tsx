import { useTranslation } from 'react-i18next';

import { floatingShadow, radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

const ICON_COLORS = {
  plain: 'text',
  ghost: 'textSecondary',
  floating: 'text',
  onHeader: 'onHeader',
  primary: 'onPrimary',
} as const;

export type IconButtonVariant = keyof typeof ICON_COLORS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      label={badgeCount > 0 ? t('unreadLabel', { label, count: badgeCount }) : label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  ghost: { borderColor: colors.transparent },
  floating: { backgroundColor: colors.surface, borderColor: colors.border, ...floatingShadow },
  onHeader: { backgroundColor: colors.headerControl, borderColor: colors.headerControlBorder },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
