import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';

/** The route that the user is looking at: undefined while the app is in the background. */
export function useVisibleRoute(): Route<string> | undefined {
  const container = use(NavigationContainerRefContext);
  const [route, setRoute] = useState<Route<string>>();

  useEffect(() => {
    if (!container) return;
    const updateRoute = () =>
      setRoute(focusManager.isFocused() ? container.getCurrentRoute() : undefined);
    // The container also emits `state` when it mounts.
    const removeStateListener = container.addListener('state', updateRoute);
    const removeFocusListener = focusManager.subscribe(updateRoute);
    return () => {
      removeStateListener();
      removeFocusListener();
    };
  }, [container]);

  return route;
}
