import { useAnnouncement } from '../../hooks/use-announcement';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" style={{ flexShrink: 1 }}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text role="alert" variant="caption" color="error">
        {message}
      </Text>
    </Row>
  );
}
