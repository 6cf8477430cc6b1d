import type { ReactNode } from 'react';

import { PAYMENT_STATE_STYLES, type PaymentState } from '../../utils/payment-state';
import { Card } from '../shared/card';
import { IconTile } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

interface ActionCardProps {
  state: PaymentState;
  title: string;
  message: string;
  children: ReactNode;
}

/** An unsettled payment: what happened, above the controls that settle it. */
export function ActionCard({ state, title, message, children }: ActionCardProps) {
  const { icon, tone } = PAYMENT_STATE_STYLES[state];
  return (
    <Card>
      <Row align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
