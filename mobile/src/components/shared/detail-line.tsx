import type { ColorName } from '../../constants/theme';
import type { IconName } from './icon';
import { LineIcon } from './line-icon';
import { Row } from './stack';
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
  return (
    <Row gap="xs" align="flex-start" style={{ flexShrink: 1 }}>
      <LineIcon textVariant="caption" name={icon} size={14} color={iconColor} />
      <Text variant="caption" color="textSecondary" accessibilityLabel={accessibilityLabel}>
        {text}
      </Text>
    </Row>
  );
}
