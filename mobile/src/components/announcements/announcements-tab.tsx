import { useTranslation } from 'react-i18next';

import { useAnnouncements } from '../../hooks/announcements/use-announcements';
import { useRemoveAnnouncement } from '../../hooks/announcements/use-remove-announcement';
import { useIsOnline } from '../../hooks/use-is-online';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { BodyList } from '../shared/body-list';
import { Button } from '../shared/button';
import { EmptyState } from '../shared/empty-state';
import { IconButton } from '../shared/icon-button';
import { CardSkeletons } from '../shared/skeleton';
import { AnnouncementCard } from './announcement-card';

export function AnnouncementsTab() {
  const { t } = useTranslation('announcements');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { removeAnnouncement, isRemoving } = useRemoveAnnouncement();

  return (
    <BodyList
      query={useAnnouncements()}
      keyExtractor={({ id }) => id}
      header={
        <Button
          label={t('form.open')}
          icon="add"
          onPress={() => navigation.navigate('NewAnnouncement')}
        />
      }
      renderItem={(announcement) => (
        <AnnouncementCard
          announcement={announcement}
          trailing={
            <IconButton
              variant="ghost"
              icon="trash-outline"
              label={t('remove.label', { title: announcement.title })}
              isDisabled={isRemoving || !isOnline}
              onPress={() => void removeAnnouncement(announcement)}
            />
          }
        />
      )}
      skeleton={<CardSkeletons count={2} />}
      empty={
        <EmptyState
          icon="megaphone-outline"
          title={t('empty.title')}
          message={t('empty.adminMessage')}
        />
      }
    />
  );
}
