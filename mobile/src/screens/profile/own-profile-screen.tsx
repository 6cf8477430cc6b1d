import { useTranslation } from 'react-i18next';

import { AdminRow } from '../../components/admin/admin-links';
import { CommunityLinks } from '../../components/announcements/community-links';
import { ModerationRows } from '../../components/moderation/moderation-rows';
import { NotificationBell } from '../../components/notifications/notification-bell';
import { MemberCard, MemberCardSkeleton } from '../../components/profile/member-card';
import { ShortcutRows } from '../../components/profile/shortcut-rows';
import { VehicleRow } from '../../components/profile/vehicle-row';
import { HeaderScreen } from '../../components/shared/header-screen';
import { IconButton } from '../../components/shared/icon-button';
import { ListGroup, ListRow } from '../../components/shared/list-row';
import { QueryState } from '../../components/shared/query-state';
import { useCommunity, useMembership, useUserDetails } from '../../contexts/session-context';
import { useIsAdmin } from '../../hooks/admin/use-is-admin';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatUnit } from '../../utils/format-unit';

export function OwnProfileScreen() {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const community = useCommunity();
  const { userId, unit } = useMembership();
  const { home } = useUserDetails();
  const isAdmin = useIsAdmin();
  const user = useLiveDocument('users', userId);

  return (
    <HeaderScreen title={t('title')} subtitle={community.name} headerRight={<NotificationBell />}>
      <QueryState query={user} skeleton={<MemberCardSkeleton />} isCompact>
        {(member) => (
          <MemberCard
            member={member}
            detail={formatUnit(unit)}
            trailing={
              <IconButton
                icon="create-outline"
                label={t('edit')}
                onPress={() => navigation.navigate('PersonalDetails')}
              />
            }
          />
        )}
      </QueryState>
      <ListGroup>
        <VehicleRow />
        <ListRow
          icon="home-outline"
          title={t('home.title')}
          subtitle={home?.address ?? t('menu.homeEmpty')}
          onPress={() => navigation.navigate('HomeAddress')}
        />
        {isAdmin && <AdminRow />}
        <ListRow
          icon="notifications-outline"
          title={t('menu.notifications')}
          subtitle={t('menu.notificationsHint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('menu.account')}
          subtitle={t('menu.accountHint')}
          onPress={() => navigation.navigate('Account')}
        />
      </ListGroup>
      <ShortcutRows />
      <ListGroup>
        <ListRow
          icon="star-outline"
          title={t('menu.reviews')}
          subtitle={t('menu.reviewsHint')}
          onPress={() => navigation.navigate('MemberProfile', { userId })}
        />
        <ListRow
          icon="leaf-outline"
          title={t('menu.karma')}
          subtitle={t('menu.karmaHint')}
          onPress={() => navigation.navigate('Karma')}
        />
      </ListGroup>
      <CommunityLinks />
      <ModerationRows />
    </HeaderScreen>
  );
}
