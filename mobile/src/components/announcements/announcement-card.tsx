import type { Announcement } from '@liftgate/domain/documents/announcement';
import type { ReactNode } from 'react';

import { useCommunity } from '../../contexts/session-context';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { useMemberName } from '../../hooks/use-member-name';
import { useNow } from '../../hooks/use-now';
import { joinDetails } from '../../utils/format-text';
import { formatDayAndTime } from '../../utils/format-time';
import { Card } from '../shared/card';
import { IconTile } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

interface AnnouncementCardProps {
  announcement: Announcement;
  trailing?: ReactNode;
}

export function AnnouncementCard({ announcement, trailing }: AnnouncementCardProps) {
  const { title, body, authorId, postedAt } = announcement;
  const author = useMemberName(authorId);
  const time = formatDayAndTime(postedAt, useCommunity().timeZone, useNow());
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row align="flex-start">
        {!hasLargeText && <IconTile name="megaphone-outline" />}
        <Stack gap="none" fill>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(author, time)}
          </Text>
        </Stack>
        {trailing}
      </Row>
      {body ? <Text selectable>{body}</Text> : null}
    </Card>
  );
}
