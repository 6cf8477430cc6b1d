import type { OverviewCounts } from '@liftgate/domain/documents/overview';
import {
  getMedianOfferDelayMin,
  MAX_OFFER_DELAY_BOUND_MIN,
  METRES_PER_KM,
} from '@liftgate/domain/overview';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCommunity } from '../../contexts/session-context';
import { useFontScale } from '../../hooks/use-font-scale';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatMoney,
} from '../../utils/format-number';
import { Card } from '../shared/card';
import { type IconName, IconTile } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

/** Two tiles fit side by side on a 320-point screen, at the default text size. */
const MIN_TILE_WIDTH = 132;

interface FigureTileProps {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
}

function FigureTile({ icon, label, value, detail }: FigureTileProps) {
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return (
    <Card style={[styles.tile, { minWidth }]}>
      <IconTile name={icon} size={32} />
      <Stack accessible gap="none">
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Stack>
    </Card>
  );
}

export function FigureTiles({ counts }: { counts: OverviewCounts }) {
  const { t } = useTranslation('overview');
  const { currency } = useCommunity().pricing;
  const { requestCount, matchedCount } = counts;

  function describeOfferDelay(): Pick<FigureTileProps, 'value' | 'detail'> {
    const medianMin = getMedianOfferDelayMin(counts.offerDelayCounts);
    if (medianMin === null) return { value: t('noValue'), detail: t('firstOffer.none') };
    const duration = formatDuration(Math.min(medianMin, MAX_OFFER_DELAY_BOUND_MIN));
    return medianMin > MAX_OFFER_DELAY_BOUND_MIN
      ? { value: t('firstOffer.over', { duration }), detail: t('firstOffer.overDetail') }
      : { value: duration, detail: t('firstOffer.detail') };
  }

  return (
    <Row align="stretch" wrap>
      <FigureTile
        icon="checkmark-done-outline"
        label={t('matched.label')}
        value={
          requestCount === 0
            ? t('noValue')
            : // Rounded down, so that 100% means every request.
              t('matched.percent', { percent: Math.floor((100 * matchedCount) / requestCount) })
        }
        detail={t('matched.detail', {
          count: requestCount,
          matched: formatInteger(matchedCount),
          total: formatInteger(requestCount),
        })}
      />
      <FigureTile icon="timer-outline" label={t('firstOffer.label')} {...describeOfferDelay()} />
      <FigureTile
        icon="navigate-outline"
        label={t('distance.label')}
        value={formatDistance(counts.distanceMetres / METRES_PER_KM)}
        detail={t('distance.detail')}
      />
      <FigureTile
        icon="trending-down-outline"
        label={t('saved.label')}
        value={formatMoney(counts.savedMinor, currency)}
        detail={t('saved.detail')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
});
