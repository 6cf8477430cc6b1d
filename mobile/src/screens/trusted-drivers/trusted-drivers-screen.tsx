import { useTranslation } from 'react-i18next';

import { BodyList } from '../../components/shared/body-list';
import { EmptyState } from '../../components/shared/empty-state';
import { PlainScreen } from '../../components/shared/plain-screen';
import { CardSkeletons } from '../../components/shared/skeleton';
import { Text } from '../../components/shared/text';
import { TrustedDriverCard } from '../../components/trusted-drivers/trusted-driver-card';
import { useTrustedDrivers } from '../../hooks/trusted-drivers/use-trusted-drivers';
import type { ScreenProps } from '../../navigation/types';

export function TrustedDriversScreen({ navigation }: ScreenProps<'TrustedDrivers'>) {
  const { t } = useTranslation('trustedDrivers');
  const query = useTrustedDrivers();

  const emptyState = (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        variant: 'tonal',
        onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
      }}
    />
  );

  return (
    <PlainScreen title={t('title')} subtitle={t('subtitle')}>
      <BodyList
        query={query}
        hasTopMargin
        header={query.data?.length ? <Text color="textSecondary">{t('intro')}</Text> : null}
        keyExtractor={(trust) => trust.driverId}
        renderItem={(trust) => <TrustedDriverCard trust={trust} />}
        skeleton={<CardSkeletons />}
        empty={emptyState}
      />
    </PlainScreen>
  );
}
