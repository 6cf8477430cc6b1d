import { MAX_ALERT_DETOUR_MIN } from '@liftgate/domain/commutes';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../utils/format-number';
import { Row } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { Text } from '../shared/text';

export function DetourLine({ detourMin }: { detourMin: number }) {
  const { t } = useTranslation('commutes');
  const isOnTheWay = detourMin <= MAX_ALERT_DETOUR_MIN;
  return (
    <Row gap="sm" wrap>
      <StatusTag
        icon="trail-sign-outline"
        tone={isOnTheWay ? 'info' : 'neutral'}
        label={t('drive.detour', { duration: formatDuration(detourMin) })}
      />
      <Text variant="caption" color="textSecondary">
        {t(isOnTheWay ? 'drive.onYourWay' : 'drive.outOfYourWay')}
      </Text>
    </Row>
  );
}
