import type { KarmaEvent, KarmaReason } from '@liftgate/domain/documents/user';
import { useTranslation } from 'react-i18next';

import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { IconName } from '../shared/icon';
import { ListRow } from '../shared/list-row';
import { Text } from '../shared/text';

const ICONS: Record<KarmaReason, IconName> = {
  drove: 'car-outline',
  rated: 'chatbubble-ellipses-outline',
  fiveStar: 'star-outline',
};

export function KarmaEventRow({ event }: { event: KarmaEvent }) {
  const { t } = useTranslation('ratings');
  const navigation = useAppNavigation();
  const formatTime = useRideTimeFormatter();
  const title = t(`karma.reasons.${event.reason}`);
  const time = formatTime(event.at);
  const points = t('karma.points', { points: event.points });

  return (
    <ListRow
      icon={ICONS[event.reason]}
      tone={event.reason === 'fiveStar' ? 'warning' : 'primary'}
      title={title}
      subtitle={time}
      accessibilityLabel={[title, time, points].join(', ')}
      onPress={() => navigation.navigate('RideDetail', { rideId: event.rideId })}
      trailing={
        <Text variant="subheading" color="primary">
          {points}
        </Text>
      }
    />
  );
}
