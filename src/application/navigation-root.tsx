import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, useMemo } from 'react';
import { useUniwind } from 'uniwind';

import { ToastHost, useThemeColor } from '@/components/ui';
import type { RootStackParamList } from '@/lib/navigation';

type NavigationRootProps = ComponentProps<typeof NavigationContainer<RootStackParamList>>;

function useNavigationTheme(): Theme {
  const baseTheme = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useThemeColor('background');

  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

/** The themed navigation container, with the sheets and toasts that cover its screens. */
export function NavigationRoot({ children, ...props }: NavigationRootProps) {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen} {...props}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
