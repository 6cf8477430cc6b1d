import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { floatingShadow, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { OfflineBanner } from './offline-banner';

const HANDLE_HEIGHT = 24;
const BORDER_WIDTH = 1;
const DRAG_THRESHOLD = 6;
const SPRING = { duration: 350, dampingRatio: 0.9 };

interface MapSheetProps {
  /** The sheet is as tall as its content, up to this height. */
  restingHeight: number;
  expandedHeight: number;
  bottomPadding: number;
  children: ReactNode;
}

/**
 * Content scrolls at either height, so none of it depends on the drag gesture. Expanding slides
 * the sheet over the map with a negative margin, so the native map is not resized.
 */
export function MapSheet({
  restingHeight,
  expandedHeight,
  bottomPadding,
  children,
}: MapSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const offset = useSharedValue(0);
  const maxOffset = Math.max(
    0,
    Math.min(contentHeight + HANDLE_HEIGHT + BORDER_WIDTH, expandedHeight) - restingHeight,
  );

  function settleSheet(shouldExpand: boolean) {
    setIsExpanded(shouldExpand);
    offset.set(withSpring(shouldExpand ? maxOffset : 0, SPRING));
  }

  const toggleSheet = () => settleSheet(!isExpanded);
  // A gesture and not a Pressable, whose press could also fire at the end of a drag.
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(toggleSheet);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeY }) => offset.set(Math.min(maxOffset, Math.max(0, offset.get() - changeY))))
    .onEnd(({ translationY }) => settleSheet(translationY < 0));

  const offsetStyle = useAnimatedStyle(() => {
    const clampedOffset = Math.min(offset.get(), maxOffset);
    return { maxHeight: restingHeight + clampedOffset, marginTop: -radii.sheet - clampedOffset };
  }, [offset, maxOffset, restingHeight]);

  return (
    <Animated.View style={[styles.sheet, offsetStyle]}>
      {maxOffset > 0 ? (
        <GestureDetector gesture={Gesture.Exclusive(dragGesture, tapGesture)}>
          <View
            accessible
            role="button"
            aria-label={isExpanded ? t('sheet.collapse') : t('sheet.expand')}
            aria-expanded={isExpanded}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={toggleSheet}
            hitSlop={spacing.md}
            collapsable={false}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      ) : (
        <View style={styles.handleArea} />
      )}
      <ScrollView
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        alwaysBounceVertical={false}
        // Also governs a modal sheet in `children`, whose first tap would only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      >
        <OfflineBanner isInset />
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // The shadow does not show on the dark map. The side borders lie outside the screen.
    marginHorizontal: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    ...floatingShadow,
  },
  handleArea: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
    opacity: 0.4,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
}));
