import { HistoryScreen } from '../screens/history/history-screen';
import type { TabDefinition } from './types';

export const historyTabs: TabDefinition[] = [
  { name: 'History', getComponent: () => HistoryScreen },
];
