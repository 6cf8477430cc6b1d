import type { ReactNode } from 'react';

import type { TripDescription } from '../../utils/describe-trip';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

export function TripHeadline({ title, subtitle, badge }: TripDescription & { badge?: ReactNode }) {
  return (
    <Stack gap="none">
      <Row gap="sm" justify="space-between" wrap>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {badge}
      </Row>
      <Text color="textSecondary">{subtitle}</Text>
    </Stack>
  );
}
