import { useTranslation } from 'react-i18next';

import { useBlockActions, useIsBlocked } from '../../hooks/moderation/use-blocks';
import { useMemberName } from '../../hooks/use-member-name';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { SheetAction } from '../shared/action-sheet';
import { IconButton } from '../shared/icon-button';
import { Notice } from '../shared/notice';
import { useOverlays } from '../shared/overlay-provider';

/** Report and Block, for the header of a neighbour's profile. */
export function MemberMenu({ userId }: { userId: string }) {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useAppNavigation();
  const { showActionSheet } = useOverlays();
  const isBlocked = useIsBlocked(userId);
  const { name, blockMember, unblockMember, isPending } = useBlockActions(userId);

  const reportAction: SheetAction = {
    label: t('blocks.report', { name }),
    description: t('blocks.reportHint'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { kind: 'member', targetId: userId }),
  };
  const blockAction: SheetAction = isBlocked
    ? { label: t('blocks.unblockLabel', { name }), icon: 'refresh-outline', onPress: unblockMember }
    : {
        label: t('blocks.block', { name }),
        description: t('blocks.blockHint'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: blockMember,
      };

  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant="onHeader"
      label={t('common:actions.more')}
      isDisabled={isPending}
      onPress={() => showActionSheet({ title: name, actions: [reportAction, blockAction] })}
    />
  );
}

export function BlockedNotice({ userId }: { userId: string }) {
  const { t } = useTranslation('moderation');
  const name = useMemberName(userId);
  return <Notice tone="warning" icon="ban-outline" message={t('blocks.notice', { name })} />;
}
