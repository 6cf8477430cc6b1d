import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { radii, spacing } from '../../constants/theme';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { useIsOnline } from '../../hooks/use-is-online';
import { createThemedStyles } from '../../hooks/use-theme';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface OfflineBannerProps {
  message?: string;
  /** Rounded, for use inside the screen margin. */
  isInset?: boolean;
}

/** Every frame renders this, so a screen needs its own only when it uses no frame. */
export function OfflineBanner({ message, isInset = false }: OfflineBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const text = message ?? t('offline.banner');
  useScreenReaderMessage(useIsFocused() && !isOnline ? text : null);
  if (isOnline) return null;
  return (
    <Row gap="sm" justify="center" style={[styles.banner, isInset && styles.inset]}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text role="alert" variant="label" color="warning">
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.warningContainer,
  },
  inset: { borderRadius: radii.input },
}));
