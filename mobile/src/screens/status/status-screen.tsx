import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';

/** The frame of what shows in place of the navigator. It depends on no provider. */
export function StatusScreen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.screen },
}));
