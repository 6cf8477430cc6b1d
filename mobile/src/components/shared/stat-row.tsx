import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

interface Stat {
  value: string;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <Row gap="sm" align="flex-start">
      {stats.map(({ value, label, icon, iconColor = 'primary' }) => (
        <Stack key={label} accessible gap="none" align="center" fill>
          <Row gap="xs">
            {icon && <Icon name={icon} size={14} color={iconColor} />}
            <Text variant="subheading" align="center">
              {value}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
