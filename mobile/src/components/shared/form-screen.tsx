import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { PlainScreen, type PlainScreenProps } from './plain-screen';
import { ScreenFooter } from './screen-footer';
import { Stack } from './stack';

interface FormScreenProps extends PlainScreenProps {
  /** The main action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function FormScreen({ footer, children, ...screenProps }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <PlainScreen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        // The numeric keypads of iOS have no key that closes them.
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          padding: spacing.screen,
          paddingBottom: spacing.screen + (footer ? 0 : insets.bottom),
        }}
      >
        <Stack gap="lg">{children}</Stack>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </PlainScreen>
  );
}
