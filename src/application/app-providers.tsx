import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { clearCache } from '@/api/persistence';
import { ConnectionMonitor } from '@/application/connection-monitor';
import { ErrorScreen } from '@/application/error-screen';
import type { Services } from '@/application/services';
import { SessionProvider } from '@/application/session-provider';
import { LanguageSync } from '@/features/language/components/language-sync';
import { i18n } from '@/lib/i18n';
import { type Adapters, AdaptersProvider } from '@/platform';

type AppProvidersProps = PropsWithChildren<{ adapters: Adapters; services: Services }>;

export function AppProviders({ adapters, services, children }: AppProvidersProps) {
  const { queryClient, persistOptions, openSocket } = services;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <ErrorBoundary
              FallbackComponent={ErrorScreen}
              onError={hideSplashScreen}
              // Cached data that caused the error would cause it again.
              onReset={() => clearCache(queryClient)}
            >
              <AdaptersProvider adapters={adapters}>
                <SessionProvider>
                  <ConnectionMonitor openSocket={openSocket} />
                  <LanguageSync />
                  {children}
                </SessionProvider>
              </AdaptersProvider>
            </ErrorBoundary>
          </PersistQueryClientProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
