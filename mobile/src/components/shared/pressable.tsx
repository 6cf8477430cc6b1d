import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import {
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

export function Pressable({ label, onPress, role = 'button', style, ...props }: PressableProps) {
  const isMotionReduced = useReducedMotion();

  function handlePress() {
    void impactAsync(ImpactFeedbackStyle.Light);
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
