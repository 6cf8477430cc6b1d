import type { TabDefinition } from './types';

export const historyTabs: TabDefinition[] = [
  {
    name: 'History',
    getComponent: () => require('../screens/history/history-screen').HistoryScreen,
  },
];
