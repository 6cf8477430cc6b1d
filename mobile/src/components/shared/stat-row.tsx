import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

interface Stat {
  value: string;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

/** Figures side by side, or one to a line when the text is large. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const hasLargeText = useHasLargeText();
  return (
    <Stack gap="sm" style={!hasLargeText && styles.columns}>
      {stats.map(({ value, label, icon, iconColor = 'primary' }) => (
        <View key={label} accessible style={hasLargeText ? styles.line : styles.column}>
          <Row gap="xs">
            {icon && <Icon name={icon} size={14} color={iconColor} />}
            <Text variant="subheading" align="center">
              {value}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1, alignItems: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
