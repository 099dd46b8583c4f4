import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, useMemo } from 'react';
import { useUniwind } from 'uniwind';

import { SheetHost, ToastHost, useThemeColor } from '@/components/ui';
import { useIsSignedIn } from '@/features/auth/session-store';
import { PushReceiver } from '@/features/notifications/components/push-receiver';
import { getInitialRouteName, type RootStackParamList } from '@/lib/navigation';

type NavigationRootProps = ComponentProps<typeof NavigationContainer<RootStackParamList>> & {
  isLinkingEnabled: boolean;
};

function useLinkingOptions(enabled: boolean): LinkingOptions<RootStackParamList> {
  const initialRouteName = getInitialRouteName(useIsSignedIn());

  return useMemo(
    () => ({
      enabled,
      prefixes: ['luxward://'],
      config: { initialRouteName, screens: { JoinSite: 'join/:code?' } },
    }),
    [enabled, initialRouteName],
  );
}

function useNavigationTheme(): Theme {
  const baseTheme = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useThemeColor('background');

  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

/** The themed navigation container, with the sheets and toasts that cover its screens. */
export function NavigationRoot({ isLinkingEnabled, children, ...props }: NavigationRootProps) {
  const theme = useNavigationTheme();
  const linking = useLinkingOptions(isLinkingEnabled);
  const isSignedIn = useIsSignedIn();

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={hideSplashScreen} {...props}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <SheetHost>{children}</SheetHost>
      <ToastHost />
      {/* Follows `children`, so that the navigator is ready for a tap that launched the app. */}
      {isSignedIn && <PushReceiver />}
    </NavigationContainer>
  );
}
