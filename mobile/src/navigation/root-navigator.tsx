import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Fragment, useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingLink } from '../contexts/pending-link-context';
import { useTheme } from '../hooks/use-theme';
import { getDeepLinkAction } from './deep-links';
import { stacks, type StackDefinition, type StackName } from './stacks';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with panning a map or a photo.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, ...colors, card: colors.surface } };
  }, [colors, isDark]);
}

interface RootNavigatorProps {
  stackName: StackName;
  /** Rendered beside the stack, inside the navigation container. */
  children?: ReactNode;
}

/** A deep link can change an open screen's params, and one ride's state must not carry over. */
function renderKeyedByParams({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactNode;
}) {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

/** Mount it with `stackName` as its key, so that a new session state starts a new history. */
export function RootNavigator({ stackName, children }: RootNavigatorProps) {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { pendingUrl, setPendingUrl } = usePendingLink();
  const { initialRouteName, screens }: StackDefinition = stacks[stackName];

  useEffect(() => {
    if (!isReady || pendingUrl === null) return;
    const action = getDeepLinkAction(pendingUrl, screens);
    if (action) navigation.dispatch(action);
    // In any other stack, a link with no screen waits for the sign-in or the membership it needs.
    if (action || stackName === 'approved') setPendingUrl(null);
  }, [isReady, navigation, pendingUrl, screens, setPendingUrl, stackName]);

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={handleReady}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
        {screens.map(({ name, getComponent, options, path }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => ComponentType}
            options={options}
            layout={path?.includes(':') ? renderKeyedByParams : undefined}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
