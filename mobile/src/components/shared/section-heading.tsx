import { sizes } from '../../constants/theme';
import { Button, type ButtonProps } from './button';
import { Row } from './stack';
import { Text } from './text';

const HEADING_HEIGHT = 32;

interface SectionHeadingProps {
  title: string;
  action?: Omit<ButtonProps, 'variant' | 'size' | 'style'>;
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <Row
      gap="sm"
      justify="space-between"
      wrap
      style={{ minHeight: HEADING_HEIGHT, alignContent: 'center' }}
    >
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {action && (
        <Button
          variant="text"
          size="small"
          style={{
            alignItems: 'flex-end',
            marginVertical: (HEADING_HEIGHT - sizes.touchTarget) / 2,
          }}
          {...action}
        />
      )}
    </Row>
  );
}
