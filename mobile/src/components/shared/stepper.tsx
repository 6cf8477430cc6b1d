import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/use-font-scale';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

interface StepperProps {
  /** Names the quantity for screen readers: "Increase seats". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="subheading" align="center" style={{ minWidth: spacing.xl * fontScale }}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}
