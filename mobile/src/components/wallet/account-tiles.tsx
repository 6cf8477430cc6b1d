import { canReceivePayouts } from '@liftgate/domain/payment-rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/use-font-scale';
import { usePaymentSettings, type PaymentSettings } from '../../hooks/wallet/use-payment-settings';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { PressableCard } from '../shared/card';
import { Icon, type IconName } from '../shared/icon';
import { QueryState } from '../shared/query-state';
import { RowSkeletons } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

const MIN_TILE_WIDTH = 120;

export function AccountTiles() {
  const { t } = useTranslation('wallet');
  return (
    <QueryState
      query={usePaymentSettings()}
      skeleton={<RowSkeletons count={1} />}
      failureNotice={t('tiles.loadFailed')}
    >
      {(settings) => (
        <Row align="stretch" wrap>
          <CardTile settings={settings} />
          <PayoutTile settings={settings} />
        </Row>
      )}
    </QueryState>
  );
}

function CardTile({ settings: { mode, card } }: { settings: PaymentSettings }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const onPress = () => navigation.navigate('AddCard');

  if (mode === 'direct') {
    return (
      <Tile
        icon="people-outline"
        title={t('tiles.direct')}
        subtitle={t('tiles.noCardNeeded')}
        onPress={onPress}
      />
    );
  }
  return (
    <Tile
      icon={card ? 'card-outline' : 'add-circle-outline'}
      title={card ? `${card.brand} ${card.lastFourDigits}` : t('card.add')}
      subtitle={t(card ? 'tiles.paysRides' : 'tiles.neededToRide')}
      onPress={onPress}
    />
  );
}

function PayoutTile({ settings }: { settings: PaymentSettings }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const isReady = canReceivePayouts(settings, settings.mode);
  return (
    <Tile
      icon={isReady ? 'business-outline' : 'add-circle-outline'}
      title={t('payout.title')}
      subtitle={t(isReady ? 'tiles.ready' : 'tiles.neededToDrive')}
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}

interface TileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Tile({ icon, title, subtitle, onPress }: TileProps) {
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return (
    <PressableCard
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.tile, { minWidth }]}
    >
      <Icon name={icon} color="primary" />
      <Stack gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Stack>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
