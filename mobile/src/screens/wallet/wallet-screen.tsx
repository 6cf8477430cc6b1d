import { useTranslation } from 'react-i18next';

import { NotificationBell } from '../../components/notifications/notification-bell';
import { EmptyState } from '../../components/shared/empty-state';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { ListGroupItem } from '../../components/shared/list-group-item';
import { QueryState } from '../../components/shared/query-state';
import { SectionHeading } from '../../components/shared/section-heading';
import { AccountTiles } from '../../components/wallet/account-tiles';
import { SummaryCard } from '../../components/wallet/summary-card';
import { TransactionRow } from '../../components/wallet/transaction-row';
import { UnsettledPayments } from '../../components/wallet/unsettled-payments';
import { useStatement } from '../../hooks/wallet/use-statement';
import { useTransactions } from '../../hooks/wallet/use-transactions';
import { useAppNavigation } from '../../navigation/use-app-navigation';

export function WalletScreen() {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const transactions = useTransactions();
  const statement = useStatement();
  const itemCount = transactions.data?.length ?? 0;

  const statementAction = {
    label: t('statement.action'),
    onPress: statement.choosePeriod,
    isLoading: statement.isPending,
    requiresNetwork: true,
  };
  const emptyState = (
    <EmptyState
      icon="receipt-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => navigation.navigate('RequestRide') }}
      isCompact
    />
  );

  return (
    <HeaderListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      headerRight={<NotificationBell />}
      data={transactions.data}
      keyExtractor={(payment) => payment.id}
      renderItem={(payment, index) => (
        <ListGroupItem index={index} itemCount={itemCount}>
          <TransactionRow payment={payment} />
        </ListGroupItem>
      )}
      itemGap="none"
      onEndReached={transactions.loadMore}
      placeholder={<QueryState query={transactions} empty={emptyState} isCompact />}
    >
      <UnsettledPayments />
      <SummaryCard />
      <AccountTiles />
      <SectionHeading
        title={t('transactions')}
        action={itemCount > 0 ? statementAction : undefined}
      />
    </HeaderListScreen>
  );
}
