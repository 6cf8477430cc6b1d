import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useScreenPadding } from '../../hooks/use-screen-padding';
import { createThemedStyles } from '../../hooks/use-theme';
import { GoBackButton, type BackIcon } from './go-back-button';
import { OfflineBanner } from './offline-banner';
import { ScreenStatusBar } from './screen-status-bar';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface PlainScreenProps {
  title?: string;
  subtitle?: string;
  backIcon?: BackIcon;
  /** Goes between the back button and the title, for example an avatar. Hidden when compact. */
  headerLeading?: ReactNode;
  headerRight?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

/** The plain header over a body that does its own scrolling, such as a list or a chat. */
export function PlainScreen({
  title,
  subtitle,
  backIcon,
  headerLeading,
  headerRight,
  offlineMessage,
  children,
}: PlainScreenProps) {
  const styles = useStyles();
  const padding = useScreenPadding();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const titleLineCount = subtitle && !hasLargeText ? 1 : 2;
  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <Row
        align={hasLargeText ? 'flex-start' : 'center'}
        style={[
          styles.header,
          title !== undefined && styles.titledHeader,
          { paddingTop: padding.top },
        ]}
      >
        <GoBackButton icon={backIcon} />
        {!isCompact && headerLeading}
        <Stack gap="none" justify="center" fill style={styles.titles}>
          {title ? (
            <Text role="heading" variant="subheading" numberOfLines={titleLineCount}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {headerRight}
      </Row>
      <OfflineBanner message={offlineMessage} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  titledHeader: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titles: { minHeight: sizes.touchTarget },
}));
