import type { ScreenDefinition, TabDefinition } from './types';

export type WalletParams = {
  AddCard: undefined;
  PayoutAccount: undefined;
  Receipt: { transactionId: string };
};

export const walletTabs: TabDefinition[] = [];

export const walletScreens: ScreenDefinition[] = [];
