import { useTranslation } from 'react-i18next';

import { BlockedMemberCard } from '../../components/moderation/blocked-member-card';
import { BodyList } from '../../components/shared/body-list';
import { EmptyState } from '../../components/shared/empty-state';
import { PlainScreen } from '../../components/shared/plain-screen';
import { Text } from '../../components/shared/text';
import { useBlocks } from '../../hooks/moderation/use-blocks';

export function BlockedMembersScreen() {
  const { t } = useTranslation('moderation');
  const blocks = useBlocks();
  return (
    <PlainScreen title={t('blocks.title')}>
      <BodyList
        query={blocks}
        hasTopMargin
        header={blocks.data?.length ? <Text color="textSecondary">{t('blocks.intro')}</Text> : null}
        keyExtractor={({ blockedId }) => blockedId}
        renderItem={({ blockedId }) => <BlockedMemberCard key={blockedId} userId={blockedId} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </PlainScreen>
  );
}
