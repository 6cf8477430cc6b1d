import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { Text } from '../shared/text';

export function LicencePlate({ plate }: { plate: string }) {
  const { t } = useTranslation('rides');
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Text variant="captionStrong" accessibilityLabel={t('plate', { plate })}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.text,
  },
}));
