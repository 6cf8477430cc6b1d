import type { TabDefinition } from './types';

export const historyTabs: TabDefinition[] = [];
