import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { createThemedStyles } from '../../hooks/use-theme';
import { Text } from './text';

const ENTER_DURATION_MS = 180;

interface DialogSheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet over a scrim that fills its parent. The scrim and Android's back button dismiss it. */
export function DialogSheet({ title, onDismiss, children }: DialogSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useScreenReaderMessage(title);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={styles.sheet}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.screen },
}));
