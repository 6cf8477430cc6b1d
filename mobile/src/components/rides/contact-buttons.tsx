import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnreadMessageCount } from '../../hooks/chat/use-unread-message-count';
import { useCallOtherParty } from '../../hooks/tracking/use-call-other-party';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';
import { Row } from '../shared/stack';

/** Chat, and Call for as long as the ride holds phone numbers. */
export function ContactButtons({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadMessageCount(ride.id);
  const callOtherParty = useCallOtherParty(ride);

  return (
    <Row wrap>
      <Button
        label={t('detail.chat')}
        icon="chatbubble-outline"
        variant="tonal"
        badgeCount={unreadCount}
        style={styles.button}
        onPress={() => navigation.navigate('Chat', { rideId: ride.id })}
      />
      {callOtherParty && (
        <Button
          label={t('detail.call')}
          icon="call-outline"
          variant="tonal"
          style={styles.button}
          onPress={callOtherParty}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
