import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';

export function TabScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={{
        gap: spacing.md,
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.screen,
        paddingBottom: insets.bottom + spacing.screen,
      }}
    >
      {children}
    </ScrollView>
  );
}
