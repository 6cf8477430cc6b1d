import type { ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';
import { useScreenPadding } from '../../hooks/use-screen-padding';
import { createThemedStyles } from '../../hooks/use-theme';
import { Stack } from './stack';

/** Holds a screen's main action above the home indicator. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const padding = useScreenPadding();
  return <Stack gap="sm" style={[styles.footer, { paddingBottom: padding.bottom }]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
