import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { RideDraft } from '../../hooks/rides/use-ride-draft';
import { Card } from '../shared/card';
import { IconButton } from '../shared/icon-button';
import { RouteEndpoints } from '../shared/route-endpoints';
import { Stack } from '../shared/stack';

interface EndpointsCardProps {
  draft: Pick<RideDraft, 'pickup' | 'destination'>;
  onPick: (endpoint: 'pickup' | 'destination') => Promise<void>;
  onSwap: () => void;
}

export function EndpointsCard({ draft, onPick, onSwap }: EndpointsCardProps) {
  const { t } = useTranslation('rides');
  return (
    <Card style={styles.card}>
      <Stack fill>
        <RouteEndpoints
          pickup={draft.pickup?.address ?? null}
          destination={draft.destination?.address ?? null}
          onPressPickup={() => void onPick('pickup')}
          onPressDestination={() => void onPick('destination')}
        />
      </Stack>
      <IconButton icon="swap-vertical" label={t('request.swap')} onPress={onSwap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
});
