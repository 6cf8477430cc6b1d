import { calculateFare, type Pricing } from '@liftgate/domain/fare';
import { useTranslation } from 'react-i18next';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { formatMoney } from '../../utils/format-number';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

const SAMPLE_TRIP = { distanceKm: 10, durationMin: 20, seats: 1 };

function formatSampleFare(pricing: Pricing) {
  const { equivalentFareMinor, contributionMinor } = calculateFare(SAMPLE_TRIP, pricing);
  return {
    equivalentFare: formatMoney(equivalentFareMinor, pricing.currency),
    contribution: formatMoney(contributionMinor, pricing.currency),
  };
}

/** `pricing` is `null` while an amount in the form is invalid. */
export function SampleFare({ pricing }: { pricing: Pricing | null }) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const fare = pricing && formatSampleFare(pricing);
  return (
    <Row style={styles.panel}>
      <Stack gap="none" fill>
        <Text variant="bodyStrong" color="onPrimaryContainer">
          {t('rules.sampleTrip', SAMPLE_TRIP)}
        </Text>
        <Text variant="caption" color="onPrimaryContainer">
          {fare
            ? t('rules.sampleEquivalent', { fare: fare.equivalentFare })
            : t('rules.sampleIncomplete')}
        </Text>
      </Stack>
      <Text variant="headline" color="onPrimaryContainer">
        {fare?.contribution}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
}));
