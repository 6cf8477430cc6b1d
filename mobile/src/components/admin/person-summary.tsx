import type { ReactNode } from 'react';

import { Avatar } from '../shared/avatar';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

/** Below this, the trailing element wraps onto its own line. */
const MIN_NAME_WIDTH = 120;

interface PersonSummaryProps {
  name: string;
  detail: string;
  trailing: ReactNode;
}

export function PersonSummary({ name, detail, trailing }: PersonSummaryProps) {
  return (
    <Row justify="flex-end" wrap>
      <Avatar name={name} />
      <Stack gap="none" fill style={{ minWidth: MIN_NAME_WIDTH }}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
