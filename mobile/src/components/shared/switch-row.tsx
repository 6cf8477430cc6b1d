import { Pressable, Switch } from 'react-native';

import { useTheme } from '../../hooks/use-theme';
import { ListRow, type ListRowProps } from './list-row';
import { Row } from './stack';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row>
      {/* Makes the whole row a touch target. A screen reader uses the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={{ flex: 1 }}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.primary, false: colors.textSecondary }}
        thumbColor={colors.onHeader}
      />
    </Row>
  );
}
