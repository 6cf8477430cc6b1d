import { useTranslation } from 'react-i18next';

import { useBlockActions } from '../../hooks/moderation/use-blocks';
import { MemberRow } from '../rides/member-row';
import { Button } from '../shared/button';
import { Card } from '../shared/card';

export function BlockedMemberCard({ userId }: { userId: string }) {
  const { t } = useTranslation('moderation');
  const { name, unblockMember, isPending } = useBlockActions(userId);
  return (
    <Card>
      <MemberRow
        userId={userId}
        trailing={
          <Button
            label={t('blocks.unblock')}
            accessibilityLabel={t('blocks.unblockLabel', { name })}
            variant="secondary"
            size="small"
            isLoading={isPending}
            requiresNetwork
            onPress={unblockMember}
          />
        }
      />
    </Card>
  );
}
