import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlockedAlertsNotice } from '../../components/notifications/blocked-alerts-notice';
import { NotificationRow } from '../../components/notifications/notification-row';
import { EmptyState } from '../../components/shared/empty-state';
import { IconButton } from '../../components/shared/icon-button';
import { ListGroupItem } from '../../components/shared/list-group-item';
import { PlainScreen } from '../../components/shared/plain-screen';
import { QueryState } from '../../components/shared/query-state';
import { SectionHeading } from '../../components/shared/section-heading';
import { Stack } from '../../components/shared/stack';
import { spacing } from '../../constants/theme';
import { useInbox, type InboxItem } from '../../hooks/notifications/use-inbox';
import { useIsOnline } from '../../hooks/use-is-online';
import { useScreenPadding } from '../../hooks/use-screen-padding';
import type { ScreenProps } from '../../navigation/types';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const padding = useScreenPadding();
  const inbox = useInbox();
  const canMarkAllRead = useIsOnline() && inbox.hasUnread;
  const markAllAction = { label: t('markAllRead'), onPress: inbox.markAllRead };

  function renderItem({ notification, day, indexInDay, countInDay }: InboxItem, index: number) {
    return (
      <Stack gap="sm" style={indexInDay === 0 && styles.spaced}>
        {indexInDay === 0 && (
          <SectionHeading
            title={day}
            action={index === 0 && canMarkAllRead ? markAllAction : undefined}
          />
        )}
        <ListGroupItem index={indexInDay} itemCount={countInDay}>
          <NotificationRow
            notification={notification}
            timeZone={inbox.timeZone}
            nowMs={inbox.nowMs}
          />
        </ListGroupItem>
      </Stack>
    );
  }

  return (
    <PlainScreen
      title={t('title')}
      headerRight={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <FlashList
        data={inbox.items}
        keyExtractor={({ notification }) => notification.id}
        renderItem={({ item, index }) => renderItem(item, index)}
        onEndReached={inbox.query.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, paddingBottom: padding.bottom }}
        ListHeaderComponent={BlockedAlertsNotice}
        ListEmptyComponent={
          <Stack style={styles.spaced}>
            <QueryState
              query={inbox.query}
              empty={
                <EmptyState
                  icon="notifications-outline"
                  title={t('empty.title')}
                  message={t('empty.message')}
                />
              }
            />
          </Stack>
        }
      />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  spaced: { paddingTop: spacing.md },
});
