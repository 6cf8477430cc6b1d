import { useTranslation } from 'react-i18next';

import { ChatSkeleton } from '../../components/chat/chat-skeleton';
import { Conversation } from '../../components/chat/conversation';
import { MissingRide } from '../../components/rides/missing-ride';
import { EmptyState } from '../../components/shared/empty-state';
import { PlainScreen } from '../../components/shared/plain-screen';
import { QueryState } from '../../components/shared/query-state';
import { Stack } from '../../components/shared/stack';
import { spacing } from '../../constants/theme';
import { useRide } from '../../hooks/rides/use-ride';
import type { ScreenProps } from '../../navigation/types';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const { rideId } = route.params;
  const { t } = useTranslation('chat');
  const ride = useRide(rideId);

  if (ride.data?.driverId) return <Conversation ride={ride.data} />;

  const openRide = () => navigation.popTo('RideDetail', { rideId });
  return (
    <PlainScreen title={t('title')}>
      <Stack fill style={{ padding: spacing.screen }}>
        <QueryState query={ride} skeleton={<ChatSkeleton />} empty={<MissingRide />}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('unmatched.title')}
              message={t('unmatched.message')}
              action={{ label: t('unmatched.action'), onPress: openRide }}
            />
          )}
        </QueryState>
      </Stack>
    </PlainScreen>
  );
}
