import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { Row } from './stack';

/** Fills the first `step` of `stepCount` segments. */
export function ProgressSteps({ step, stepCount }: { step: number; stepCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('progress', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      gap="xs"
    >
      {Array.from({ length: stepCount }, (_value, index) => (
        <View key={index} style={[styles.segment, index < step && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
