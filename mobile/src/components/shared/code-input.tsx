import { StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { Row } from './stack';
import { Text } from './text';

interface CodeInputProps {
  label: string;
  length: number;
  code: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
}

/** One invisible field lies over the boxes, so paste, autofill and screen readers all work. */
export function CodeInput({ label, length, code, onChangeText, isInvalid }: CodeInputProps) {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length }, (_value, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.next, isInvalid && styles.invalid]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={onChangeText}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: sizes.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.primary, borderWidth: 2 },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less. At this font size a tap on any
  // box lands past the text, so the caret stays at its end.
  input: { color: colors.transparent, opacity: 0.02, fontSize: 1 },
}));
