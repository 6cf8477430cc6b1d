import type { ReactNode } from 'react';

import { Avatar } from '../shared/avatar';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

interface PersonSummaryProps {
  name: string;
  detail: string;
  trailing: ReactNode;
}

export function PersonSummary({ name, detail, trailing }: PersonSummaryProps) {
  return (
    <Row>
      <Avatar name={name} />
      <Stack gap="none" fill>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
