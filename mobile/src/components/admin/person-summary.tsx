import type { ReactNode } from 'react';

import { useFontScale } from '../../hooks/use-font-scale';
import { Avatar } from '../shared/avatar';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

/** Below this, the trailing element wraps onto its own line. */
const MIN_NAME_WIDTH = 76;

interface PersonSummaryProps {
  name: string;
  detail: string;
  trailing: ReactNode;
}

export function PersonSummary({ name, detail, trailing }: PersonSummaryProps) {
  const minWidth = MIN_NAME_WIDTH * useFontScale();
  return (
    <Row justify="flex-end" wrap>
      <Avatar name={name} />
      <Stack gap="none" fill style={{ minWidth }}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
