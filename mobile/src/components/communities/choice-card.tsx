import { useHasLargeText } from '../../hooks/use-font-scale';
import { PressableCard } from '../shared/card';
import { Icon, type IconName, IconTile } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  message: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

export function ChoiceCard({ icon, title, message, isHighlighted, onPress }: ChoiceCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <PressableCard label={title} isHighlighted={isHighlighted} onPress={onPress}>
      <Row>
        {!hasLargeText && <IconTile name={icon} size={52} />}
        <Stack gap="none" fill>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </PressableCard>
  );
}
