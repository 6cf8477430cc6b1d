import type { ScreenDefinition, TabDefinition } from './types';

export type WalletParams = {
  AddCard: undefined;
  PayoutAccount: undefined;
  Receipt: { transactionId: string };
};

export const walletTabs: TabDefinition[] = [
  { name: 'Wallet', getComponent: () => require('../screens/wallet/wallet-screen').WalletScreen },
];

export const walletScreens: ScreenDefinition[] = [
  {
    name: 'AddCard',
    getComponent: () => require('../screens/wallet/card-screen').CardScreen,
    path: 'card',
  },
  {
    name: 'PayoutAccount',
    getComponent: () => require('../screens/wallet/payout-account-screen').PayoutAccountScreen,
    path: 'payout-account',
  },
  {
    name: 'Receipt',
    getComponent: () => require('../screens/wallet/receipt-screen').ReceiptScreen,
    path: 'receipts/:transactionId',
  },
];
