import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useApplicants } from '../../hooks/admin/use-applicants';
import { useWaitingQueues } from '../../hooks/admin/use-waiting-queues';
import { useIsAdmin } from '../../hooks/admin/use-is-admin';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { countQueue } from '../../utils/count-queue';
import { joinDetails } from '../../utils/format-text';
import { ListGroup, ListRow } from '../shared/list-row';

/** For Profile. Render it only for an admin. */
export function AdminRow() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { count, countText } = countQueue(useApplicants());
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={t('title')}
      subtitle={count > 0 ? t('links.waiting', { count, countText }) : t('links.summary')}
      onPress={() => navigation.navigate('Admin')}
    />
  );
}

/** For Home. One row for everything that waits for an admin, or a prompt to invite neighbours. */
export function AdminCard() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const { memberCount } = useCommunity();
  const [firstQueue, ...otherQueues] = useWaitingQueues();

  if (!isAdmin || (!firstQueue && memberCount > 1)) return null;

  return (
    <ListGroup>
      {firstQueue ? (
        <ListRow
          icon={firstQueue.icon}
          tone="warning"
          title={firstQueue.title}
          subtitle={joinDetails(...otherQueues.map(({ title }) => title)) || firstQueue.hint}
          onPress={() => navigation.navigate('Admin', { tab: firstQueue.tab })}
        />
      ) : (
        <ListRow
          icon="people-outline"
          title={t('links.invite')}
          subtitle={t('links.inviteDetail')}
          onPress={() => navigation.navigate('Admin', { tab: 'invite' })}
        />
      )}
    </ListGroup>
  );
}
