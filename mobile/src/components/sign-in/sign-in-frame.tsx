import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../constants/theme';
import { useScreenPadding } from '../../hooks/use-screen-padding';
import { createThemedStyles } from '../../hooks/use-theme';
import { Landscape, Logo } from '../shared/artwork';
import { OfflineBanner } from '../shared/offline-banner';
import { ScreenStatusBar } from '../shared/screen-status-bar';
import { Stack } from '../shared/stack';
import { SurfaceEdge } from '../shared/surface-edge';
import { Text } from '../shared/text';

// The part of the artwork below the dark sky, where white text would not be legible.
const LANDSCAPE_HEIGHT = 220;
// Below this, the logo would push the main action off the screen.
const SHORT_SCREEN_HEIGHT = 640;

export function SignInFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['signIn', 'common']);
  const styles = useStyles();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const padding = useScreenPadding();

  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.button * 2}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <ScreenStatusBar isOverDarkHeader />
      <View style={[styles.hero, { paddingTop: padding.top }]}>
        <Landscape scene="signIn" />
        <Stack align="center" gap="xs" style={styles.brand}>
          {!isShortScreen && <Logo />}
          <Text role="heading" variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
            {t('common:appName')}
          </Text>
          <Text variant="label" color="onHeader" align="center">
            {t('tagline')}
          </Text>
        </Stack>
        <SurfaceEdge />
      </View>
      <Stack style={[styles.surface, { paddingBottom: padding.bottom }]}>
        <OfflineBanner isInset message={t('offline')} />
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'flex-end', backgroundColor: colors.headerBackground },
  brand: { flexGrow: 1, justifyContent: 'center', marginBottom: LANDSCAPE_HEIGHT },
  surface: { paddingHorizontal: spacing.screen },
}));
