import { ANNOUNCEMENT_HOME_DURATION_MS } from '@liftgate/domain/announcements';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncements } from '../../hooks/announcements/use-announcements';
import { useReadMarker } from '../../hooks/announcements/use-read-marker';
import { useNow } from '../../hooks/use-now';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { Card } from '../shared/card';
import { IconButton } from '../shared/icon-button';
import { ListRow } from '../shared/list-row';
import { Stack } from '../shared/stack';

/** For Home. Shows the newest announcement; dismissing it also dismisses the older ones. */
export function AnnouncementBanner() {
  const { t } = useTranslation('announcements');
  const navigation = useAppNavigation();
  const { readUntil, markReadUntil } = useReadMarker('announcementsReadUntil');
  const cutoff = Math.max(readUntil, useNow() - ANNOUNCEMENT_HOME_DURATION_MS);
  const { data: announcements = [] } = useAnnouncements();
  const [newest, ...older] = announcements.filter(({ postedAt }) => postedAt > cutoff);

  if (!newest) return null;
  const olderText = older.length > 0 ? t('home.more', { count: older.length }) : null;
  return (
    <Card style={styles.card}>
      <Stack fill>
        <ListRow
          icon="megaphone-outline"
          tone="info"
          title={newest.title}
          subtitle={olderText ?? newest.body}
          subtitleLineCount={1}
          trailing={null}
          accessibilityLabel={joinDetails(t('home.open', { title: newest.title }), olderText)}
          onPress={() => navigation.navigate('Announcements')}
        />
      </Stack>
      <IconButton
        variant="ghost"
        icon="close"
        label={t('home.dismiss')}
        onPress={() => markReadUntil(newest.postedAt)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingRight: spacing.xs,
  },
});
