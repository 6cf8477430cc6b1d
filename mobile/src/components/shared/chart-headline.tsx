import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../../hooks/use-font-scale';
import { Row, Stack } from './stack';
import { Text } from './text';

interface Figure {
  label: string;
  value: string;
  testID?: string;
}

/** The selected bar's figure and the total, for the top of a chart. */
export function ChartHeadline({ selected, total }: { selected: Figure; total: Figure }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row justify="space-between" align="flex-end" wrap>
      <Stack accessible gap="none">
        <Text variant="caption" color="textSecondary">
          {selected.label}
        </Text>
        <Text variant="title" color="primary" testID={selected.testID}>
          {selected.value}
        </Text>
      </Stack>
      <Stack accessible gap="none" style={hasLargeText ? styles.ownLine : styles.farEnd}>
        <Text variant="caption" color="textSecondary">
          {total.label}
        </Text>
        <Text variant="subheading" testID={total.testID}>
          {total.value}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  farEnd: { marginLeft: 'auto', alignItems: 'flex-end' },
  ownLine: { width: '100%' },
});
