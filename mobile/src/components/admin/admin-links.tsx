import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useApplicants } from '../../hooks/admin/use-applicants';
import { useIsAdmin } from '../../hooks/admin/use-is-admin';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ListGroup, ListRow } from '../shared/list-row';

/** For Profile. Render it only for an admin. */
export function AdminRow() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { count, countText } = useApplicants();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={t('title')}
      subtitle={count > 0 ? t('links.waiting', { count, countText }) : t('links.summary')}
      onPress={() => navigation.navigate('Admin')}
    />
  );
}

/** For Home. Shows an admin that someone is waiting, or that nobody has joined yet. */
export function AdminCard() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const { memberCount } = useCommunity();
  const { count, countText } = useApplicants();

  if (!isAdmin || (count === 0 && memberCount > 1)) return null;
  return (
    <ListGroup>
      {count > 0 ? (
        <ListRow
          icon="person-add-outline"
          tone="warning"
          title={t('links.waiting', { count, countText })}
          subtitle={t('links.review')}
          onPress={() => navigation.navigate('Admin')}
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
