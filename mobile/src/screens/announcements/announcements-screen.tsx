import { useTranslation } from 'react-i18next';

import { AnnouncementCard } from '../../components/announcements/announcement-card';
import { BodyList } from '../../components/shared/body-list';
import { EmptyState } from '../../components/shared/empty-state';
import { PlainScreen } from '../../components/shared/plain-screen';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useCommunity } from '../../contexts/session-context';
import { useAnnouncements } from '../../hooks/announcements/use-announcements';
import { useMarkShownAsRead } from '../../hooks/announcements/use-read-marker';

export function AnnouncementsScreen() {
  const { t } = useTranslation('announcements');
  const query = useAnnouncements();
  useMarkShownAsRead('announcementsReadUntil', query.data?.[0]?.postedAt ?? null);

  return (
    <PlainScreen title={t('title')} subtitle={useCommunity().name}>
      <BodyList
        hasTopMargin
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
        skeleton={<CardSkeletons count={2} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </PlainScreen>
  );
}
