import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/shared/icon';
import { Pressable } from '../components/shared/pressable';
import { Text } from '../components/shared/text';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/use-theme';
import type { TabParams } from './types';

const TAB_ICONS = {
  Home: 'home',
  Drive: 'car',
  History: 'time',
  Wallet: 'wallet',
  Profile: 'person',
} as const;

interface TabBarProps extends BottomTabBarProps {
  /** Floats above the tabs, over the screen. */
  children?: ReactNode;
}

export function TabBar({ state, navigation, insets, children }: TabBarProps) {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const [height, setHeight] = useState(0);

  return (
    <>
      <View style={[styles.floating, { bottom: height + spacing.sm }]}>{children}</View>
      <View
        role="tablist"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              // Five labels do not fit at 200%, so iOS enlarges one on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  size={22}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  floating: { position: 'absolute', left: spacing.md, right: spacing.md },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radii.full,
    // Android drops the radius of a view whose background appears after the first draw.
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
