import type { ReactNode } from 'react';

import type { TripDescription } from '../../utils/describe-trip';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

export function TripHeadline({ title, subtitle, badge }: TripDescription & { badge?: ReactNode }) {
  return (
    <Stack gap="none">
      {/* A badge that does not fit goes above the title, and not between it and the subtitle. */}
      <Row gap="xs" justify="space-between" style={{ flexWrap: 'wrap-reverse' }}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {badge}
      </Row>
      <Text color="textSecondary">{subtitle}</Text>
    </Stack>
  );
}
