import { getActionFromState, getStateFromPath } from '@react-navigation/native';

import type { RootParams, ScreenDefinition, TabParams } from './types';

// Links come from other apps. Excluding `%` keeps an encoded `/` out of document ids.
const DEEP_LINK_PATTERN = /^liftgate:\/\/([\w/?=&-]+)$/;

const TAB_PATHS: Record<keyof TabParams, string> = {
  Home: 'home',
  Drive: 'drive',
  History: 'history',
  Wallet: 'wallet',
  Profile: 'profile',
};

function getPathConfig({ name, path }: ScreenDefinition) {
  return name === 'Tabs' ? { screens: TAB_PATHS } : path;
}

/** The navigation action that opens `url`, or undefined when none of `screens` matches it. */
export function getDeepLinkAction(url: string, screens: ScreenDefinition[]) {
  const path = DEEP_LINK_PATTERN.exec(url)?.[1];
  if (path === undefined) return undefined;

  const config = {
    screens: Object.fromEntries(
      screens.filter(getPathConfig).map((screen) => [screen.name, getPathConfig(screen)]),
    ),
  };
  const state = getStateFromPath<RootParams>(path, config);
  return state && getActionFromState(state, config);
}
