import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { LineIcon } from './line-icon';
import { Row } from './stack';
import { Text } from './text';

export function FieldError({ message }: { message: string | null | undefined }) {
  useScreenReaderMessage(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" style={{ flexShrink: 1 }}>
      <LineIcon textVariant="caption" name="alert-circle" size={16} color="error" />
      <Text role="alert" variant="caption" color="error">
        {message}
      </Text>
    </Row>
  );
}
