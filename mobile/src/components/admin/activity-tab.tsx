import type { AuditAction, AuditEntry } from '@liftgate/domain/documents/community';
import { useTranslation } from 'react-i18next';

import { spacing, type Tone } from '../../constants/theme';
import { useCommunity } from '../../contexts/session-context';
import { useAuditLog } from '../../hooks/admin/use-audit-log';
import { useResidentName } from '../../hooks/admin/use-resident-name';
import { useNow } from '../../hooks/use-now';
import { joinDetails } from '../../utils/format-text';
import { formatDayAndTime } from '../../utils/format-time';
import { BodyList } from '../shared/body-list';
import { Card } from '../shared/card';
import { EmptyState } from '../shared/empty-state';
import { type IconName, IconTile } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

const ICONS: Record<AuditAction, { name: IconName; tone: Tone }> = {
  communityCreated: { name: 'home-outline', tone: 'primary' },
  applicationApproved: { name: 'checkmark', tone: 'primary' },
  applicationRejected: { name: 'close', tone: 'error' },
  licenceApproved: { name: 'card-outline', tone: 'primary' },
  licenceRejected: { name: 'card-outline', tone: 'error' },
  licenceRevoked: { name: 'card-outline', tone: 'error' },
  documentViewed: { name: 'eye-outline', tone: 'neutral' },
  memberPromoted: { name: 'shield-checkmark-outline', tone: 'info' },
  memberDemoted: { name: 'shield-outline', tone: 'neutral' },
  memberSuspended: { name: 'pause-outline', tone: 'error' },
  memberReinstated: { name: 'play-outline', tone: 'primary' },
  memberRenamed: { name: 'create-outline', tone: 'warning' },
  announcementPosted: { name: 'megaphone-outline', tone: 'primary' },
  announcementRemoved: { name: 'trash-outline', tone: 'neutral' },
  settingsChanged: { name: 'options-outline', tone: 'info' },
  safetySettingsChanged: { name: 'shield-checkmark-outline', tone: 'info' },
  inviteCodeRotated: { name: 'key-outline', tone: 'info' },
};

function AuditEntryCard({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('admin');
  const { action, note, changedSettings } = entry;
  const actor = useResidentName(entry.actorId);
  const subject = useResidentName(entry.subjectId);
  const time = formatDayAndTime(entry.at, useCommunity().timeZone, useNow());
  const detail = joinDetails(
    note && t(action === 'memberRenamed' ? 'activity.previousName' : 'activity.reason', { note }),
    ...changedSettings.map((name) => t(`settings.${name}`)),
  );

  return (
    <Card style={{ paddingVertical: spacing.md }}>
      <Row>
        <IconTile {...ICONS[action]} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t(`activity.actions.${action}`, { subject })}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
          <Text variant="caption" color="textSecondary">
            {joinDetails(t('activity.actor', { actor }), time)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function ActivityTab() {
  const { t } = useTranslation('admin');
  return (
    <BodyList
      query={useAuditLog()}
      keyExtractor={({ id }) => id}
      renderItem={(entry) => <AuditEntryCard entry={entry} />}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      }
    />
  );
}
