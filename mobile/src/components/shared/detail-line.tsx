import { typography, type ColorName } from '../../constants/theme';
import { useFontScale } from '../../hooks/use-font-scale';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

interface DetailLineProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  accessibilityLabel?: string;
}

/** A caption with a small icon: "★ 4.9 · 412 karma". */
export function DetailLine({
  icon,
  text,
  iconColor = 'textSecondary',
  accessibilityLabel,
}: DetailLineProps) {
  const lineHeight = typography.caption.lineHeight * useFontScale();
  return (
    <Row gap="xs" align="flex-start">
      <Stack justify="center" style={{ minHeight: lineHeight }}>
        <Icon name={icon} size={14} color={iconColor} />
      </Stack>
      <Text variant="caption" color="textSecondary" accessibilityLabel={accessibilityLabel}>
        {text}
      </Text>
    </Row>
  );
}
