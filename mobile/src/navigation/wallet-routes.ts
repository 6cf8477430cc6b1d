import { CardScreen } from '../screens/wallet/card-screen';
import { PayoutAccountScreen } from '../screens/wallet/payout-account-screen';
import { ReceiptScreen } from '../screens/wallet/receipt-screen';
import { WalletScreen } from '../screens/wallet/wallet-screen';
import type { ScreenDefinition, TabDefinition } from './types';

export type WalletParams = {
  AddCard: undefined;
  PayoutAccount: undefined;
  Receipt: { transactionId: string };
};

export const walletTabs: TabDefinition[] = [{ name: 'Wallet', getComponent: () => WalletScreen }];

export const walletScreens: ScreenDefinition[] = [
  { name: 'AddCard', getComponent: () => CardScreen, path: 'card' },
  { name: 'PayoutAccount', getComponent: () => PayoutAccountScreen, path: 'payout-account' },
  { name: 'Receipt', getComponent: () => ReceiptScreen, path: 'receipts/:transactionId' },
];
