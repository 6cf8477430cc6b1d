import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import {
  Platform,
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** On Android `impactAsync` runs the vibrator, and ignores the touch feedback setting. */
function playTapHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

export function Pressable({ label, onPress, role = 'button', style, ...props }: PressableProps) {
  const isMotionReduced = useReducedMotion();

  function handlePress() {
    void playTapHaptic();
    onPress();
  }

  return (
    <NativePressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
