import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { FieldError } from './field-error';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({ label, value, onChange, error }: CheckboxProps) {
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={value}
        label={label}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={value ? 'primary' : 'textSecondary'}
        />
        <Text>{label}</Text>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
