import type { Commute } from '@liftgate/domain/documents/commute';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { copyCommuteToDraft, createReturnCommuteDraft } from '../../utils/create-commute-draft';
import { formatDuration } from '../../utils/format-number';
import { formatSchedule } from '../../utils/format-schedule';
import { Button } from '../shared/button';
import { Card } from '../shared/card';
import { DetailLine } from '../shared/detail-line';
import { IconButton } from '../shared/icon-button';
import { RouteEndpoints } from '../shared/route-endpoints';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

export function CommuteCard({
  commute,
  canAddReturn,
}: {
  commute: Commute;
  canAddReturn: boolean;
}) {
  const { t } = useTranslation('commutes');
  const navigation = useAppNavigation();
  const { id: commuteId, origin, destination, durationMin } = commute;
  const schedule = formatSchedule(commute.weekdays, commute.timeOfDay);

  return (
    <Card>
      <Row align="flex-start">
        <Stack gap="sm" fill>
          <Text variant="button">{schedule}</Text>
          <RouteEndpoints pickup={origin.address} destination={destination.address} />
          <DetailLine
            icon="time-outline"
            text={t('duration', { duration: formatDuration(durationMin) })}
          />
        </Stack>
        <IconButton
          icon="create-outline"
          label={t('editLabel', { schedule })}
          onPress={() =>
            navigation.navigate('EditCommute', { commuteId, draft: copyCommuteToDraft(commute) })
          }
        />
      </Row>
      {canAddReturn && (
        <Button
          label={t('addReturn')}
          accessibilityLabel={t('addReturnLabel', { address: destination.address })}
          icon="return-down-back-outline"
          variant="tonal"
          size="small"
          onPress={() =>
            navigation.navigate('EditCommute', { draft: createReturnCommuteDraft(commute) })
          }
        />
      )}
    </Card>
  );
}
