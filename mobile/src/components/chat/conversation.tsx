import { getChatState } from '@liftgate/domain/chat';
import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useChatMessages } from '../../hooks/chat/use-chat-messages';
import { useSpokenMessages } from '../../hooks/chat/use-spoken-messages';
import { useRideStatus } from '../../hooks/rides/use-ride-status';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useCallOtherParty } from '../../hooks/tracking/use-call-other-party';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useNow } from '../../hooks/use-now';
import { joinDetails } from '../../utils/format-text';
import { Avatar } from '../shared/avatar';
import { EmptyState } from '../shared/empty-state';
import { IconButton } from '../shared/icon-button';
import { Notice } from '../shared/notice';
import { PlainScreen } from '../shared/plain-screen';
import { QueryState } from '../shared/query-state';
import { ScreenFooter } from '../shared/screen-footer';
import { ChatSkeleton } from './chat-skeleton';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';

/** The chat of a ride that has a driver. */
export function Conversation({ ride }: { ride: Ride }) {
  const { t } = useTranslation(['chat', 'common']);
  const insets = useSafeAreaInsets();
  const formatRideTime = useRideTimeFormatter();
  const { isUserDriving, member, name } = useOtherParty(ride);
  const callOtherParty = useCallOtherParty(ride);
  const messages = useChatMessages(ride.id);
  const status = useRideStatus(ride);
  const isOpen = getChatState(ride, useNow()) === 'open';
  useSpokenMessages(messages.data ?? [], name, ride.timeZone);

  return (
    <PlainScreen
      title={member === null ? t('common:formerNeighbour') : member?.name || name}
      subtitle={joinDetails(formatRideTime(ride.scheduledAt), status.label)}
      offlineMessage={isOpen ? t('offline') : undefined}
      headerLeading={<Avatar name={member?.name ?? null} photoUrl={member?.photoUrl} />}
      headerRight={
        callOtherParty && (
          <IconButton icon="call-outline" label={t('call', { name })} onPress={callOtherParty} />
        )
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        {messages.data?.length ? (
          <MessageList
            messages={messages.data}
            otherPartyName={name}
            timeZone={ride.timeZone}
            onStartReached={messages.loadMore}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.placeholder}>
            <QueryState
              query={messages}
              skeleton={<ChatSkeleton />}
              empty={
                <EmptyState
                  icon="chatbubbles-outline"
                  title={isOpen ? t('empty.title') : t('empty.closedTitle')}
                  message={isOpen ? t('empty.message', { name }) : t('empty.closedMessage')}
                />
              }
            />
          </ScrollView>
        )}
        <ScreenFooter>
          {isOpen ? (
            <MessageComposer rideId={ride.id} otherPartyName={name} isUserDriving={isUserDriving} />
          ) : (
            <Notice tone="neutral" icon="lock-closed-outline" message={t('closed')} />
          )}
        </ScreenFooter>
      </KeyboardAvoidingView>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.screen },
});
