import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useServices } from '../../contexts/services-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useTripSummary } from '../../hooks/safety/use-trip-summary';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { createThemedStyles } from '../../hooks/use-theme';
import { getPassengerWording } from '../../utils/passenger-wording';
import { Card } from '../shared/card';
import { IconButton } from '../shared/icon-button';
import { Notice } from '../shared/notice';
import { useOverlays } from '../shared/overlay-provider';
import { QueryState } from '../shared/query-state';
import { RowSkeletons } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

function CodeDigits({ code }: { code: string }) {
  const { t } = useTranslation('safety');
  const styles = useStyles();
  const digits = [...code];
  return (
    <View
      accessible
      role="img"
      aria-label={t('boarding.codeLabel', { digits: digits.join(' ') })}
      style={styles.digits}
    >
      {digits.map((digit, index) => (
        <View key={index} style={styles.digit}>
          <Text variant="headline" color="onPrimaryContainer" maxFontSizeMultiplier={1.5}>
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** For the rider only: the rules deny the code to anyone else. */
export function BoardingCodeCard({ ride }: { ride: Ride }) {
  const { t } = useTranslation('safety');
  const { sharing } = useServices();
  const { showError } = useOverlays();
  const { name } = useOtherParty(ride);
  const summary = useTripSummary(ride);
  const query = useLiveDocument('boardingCodes', ride.id);

  function shareCode(code: string) {
    sharing.shareText(t('boarding.shareMessage', { ...summary, code })).catch(showError);
  }

  return (
    <Card isHighlighted>
      <Stack gap="none">
        <Text role="heading" variant="bodyStrong">
          {t('boarding.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('boarding.hint', { ...getPassengerWording(ride), name })}
        </Text>
      </Stack>
      <QueryState
        query={query}
        isCompact
        skeleton={<RowSkeletons count={1} />}
        empty={<Notice tone="warning" message={t('boarding.missing')} />}
      >
        {({ code }) => (
          <Row>
            <CodeDigits code={code} />
            <IconButton
              icon="share-outline"
              label={t('boarding.share')}
              onPress={() => shareCode(code)}
            />
          </Row>
        )}
      </QueryState>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  digits: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  digit: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
}));
