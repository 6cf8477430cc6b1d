import { Card } from '@liftgate/mobile/src/components/shared/card';
import { Stack } from '@liftgate/mobile/src/components/shared/stack';
import { Text } from '@liftgate/mobile/src/components/shared/text';
import { useQuery } from '@tanstack/react-query';

import { devApi } from './dev-api';
import { PanelSection } from './panel-section';

export function InboxSection() {
  const { data: emails, error } = useQuery(devApi.listEmails.queryOptions());

  return (
    <PanelSection title="Inbox" error={error}>
      {emails?.length === 0 && (
        <Text color="textSecondary">Sign-in codes and other emails appear here.</Text>
      )}
      {emails?.map(({ to, subject, text, receivedAt }) => (
        <Card key={`${to} ${receivedAt}`}>
          <Stack gap="xs">
            <Text variant="caption" color="textSecondary">
              To {to}
            </Text>
            <Text variant="bodyStrong" selectable>
              {subject}
            </Text>
            <Text variant="caption" selectable>
              {text.trim()}
            </Text>
          </Stack>
        </Card>
      ))}
    </PanelSection>
  );
}
