import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/use-is-online';
import { useRideBarClearance } from '../../hooks/use-screen-padding';
import { createThemedStyles } from '../../hooks/use-theme';
import { HeroHeader, type HeroHeaderProps } from './hero-header';
import { OfflineBanner } from './offline-banner';
import { ScreenStatusBar } from './screen-status-bar';
import { Stack } from './stack';

interface HeaderScreenProps extends HeroHeaderProps {
  children?: ReactNode;
}

/** A scrolling screen under the illustrated or the solid header. */
export function HeaderScreen({ children, ...headerProps }: HeaderScreenProps) {
  const styles = useStyles();
  const { isScrolled, scrollProps } = useScrollTracking();
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView bottomOffset={sizes.button * 2} {...scrollProps}>
        <HeroHeader {...headerProps} />
        <Stack style={styles.margin}>
          <OfflineBanner isInset />
          {children}
        </Stack>
      </KeyboardAwareScrollView>
      <StatusBarBackdrop isVisible={isScrolled} />
    </View>
  );
}

interface HeaderListScreenProps<Item>
  extends
    HeaderScreenProps,
    Pick<
      FlashListProps<Item>,
      'data' | 'keyExtractor' | 'getItemType' | 'onEndReached' | 'extraData'
    > {
  renderItem: (item: Item, index: number) => ReactNode;
  /** Shown while there are no items: usually a `QueryState`. */
  placeholder?: ReactNode;
  footer?: ReactNode;
  itemGap?: 'none' | 'sm' | 'md';
}

/** `HeaderScreen` for a long list. `children` go between the header and the first item. */
export function HeaderListScreen<Item>({
  title,
  subtitle,
  variant,
  hasBackButton,
  headerRight,
  children,
  renderItem,
  placeholder,
  footer,
  itemGap = 'md',
  ...listProps
}: HeaderListScreenProps<Item>) {
  const styles = useStyles();
  const { isScrolled, scrollProps } = useScrollTracking();
  const hasHeaderContent = !useIsOnline() || Boolean(children);
  const itemStyle = [styles.margin, itemGap !== 'none' && { paddingBottom: spacing[itemGap] }];
  return (
    <View style={styles.screen}>
      <FlashList
        {...listProps}
        {...scrollProps}
        // Otherwise an item that arrives at the top of a live list scrolls the header away.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => <View style={itemStyle}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          <>
            <HeroHeader {...{ title, subtitle, variant, hasBackButton, headerRight }} />
            <Stack style={[styles.margin, hasHeaderContent && styles.listHeader]}>
              <OfflineBanner isInset />
              {children}
            </Stack>
          </>
        }
        ListEmptyComponent={<View style={styles.margin}>{placeholder}</View>}
        ListFooterComponent={<View style={styles.margin}>{footer}</View>}
      />
      <StatusBarBackdrop isVisible={isScrolled} />
    </View>
  );
}

function useScrollTracking() {
  const insets = useSafeAreaInsets();
  const rideBarClearance = useRideBarClearance();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps = {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm),
    scrollEventThrottle: 16,
    // Overscroll would reveal the light background behind the light status bar.
    bounces: false,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingBottom: insets.bottom + rideBarClearance },
  } as const;
  return { isScrolled, scrollProps };
}

/** Keeps the status bar legible once the header has scrolled from under it. */
function StatusBarBackdrop({ isVisible }: { isVisible: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScreenStatusBar isOverDarkHeader />
      {isVisible && <View style={[styles.backdrop, { height: insets.top }]} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  margin: { paddingHorizontal: spacing.screen },
  listHeader: { paddingBottom: spacing.md },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.headerBackground,
  },
}));
