import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/empty-state';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { QueryState } from '../../components/shared/query-state';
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
    <HeaderListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      hasBackButton
      data={query.data}
      keyExtractor={(trust) => trust.driverId}
      renderItem={(trust) => <TrustedDriverCard trust={trust} />}
      onEndReached={query.loadMore}
      placeholder={<QueryState query={query} skeleton={<CardSkeletons />} empty={emptyState} />}
    >
      {Boolean(query.data?.length) && <Text color="textSecondary">{t('intro')}</Text>}
    </HeaderListScreen>
  );
}
