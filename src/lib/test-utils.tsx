import { createNavigationContainerRef } from '@react-navigation/native';
import { noop, notifyManager, type QueryClient } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Animated, Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { client } from '@/api/generated/client.gen';
import { AppProviders } from '@/application/app-providers';
import { NavigationRoot } from '@/application/navigation-root';
import { RootNavigator } from '@/application/root-navigator';
import { createServices, type Services } from '@/application/services';
import { useSessionStore } from '@/features/auth/session-store';
import { useConnectionStore } from '@/lib/connection';
import type { RootStackParamList } from '@/lib/navigation';
import { accountStorage } from '@/lib/storage';
import { createFakeAdapters, type FakeAdapterOptions } from '@dev/adapters/fake-adapters';
import { FakeApi, type FakeData, FakeSocket, SESSION_TOKEN } from '@dev/fake-api';
import { createFakePhone } from '@dev/fake-phone';

type Route = { name: keyof RootStackParamList; params?: Record<string, string> };

export type RenderOptions = {
  /** A signed-in route, opened above the screens that lead to it. */
  route?: Route;
  data?: Partial<FakeData>;
  /** `token: null` starts the app signed out. */
  adapters?: FakeAdapterOptions;
  hasNetwork?: boolean;
  /** Enables deep links. The URL that launches the app, or null for a normal launch. */
  initialUrl?: string | null;
  /** Called before the first request. */
  prepareApi?: (api: FakeApi) => void;
};

const queryClients: QueryClient[] = [];

notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));
beforeEach(() => accountStorage.clearAll());

function createTestServices(api: FakeApi, socket: FakeSocket): Services {
  const services = createServices('https://api.example.com', { cacheWriteIntervalMs: 0 });
  const { queryClient } = services;
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retryDelay: 0 },
    // A garbage collection timer would keep the Jest process running.
    mutations: { ...mutations, gcTime: Infinity },
  });
  queryClients.push(queryClient);
  client.setConfig({ adapter: api.adapter });
  return { ...services, openSocket: socket.open };
}

function buildNavigationState(route: Route) {
  const siteId = route.params?.siteId;
  const parents: Route[] = [{ name: 'SiteList' }];
  if (siteId) {
    parents.push({ name: 'SiteHome', params: { siteId } });
  }
  return { routes: [...parents.filter(({ name }) => name !== route.name), route] };
}

/**
 * Renders `element` inside the app's providers, against the in-memory API. Storage lasts for the
 * whole test, so rendering again after `screen.unmount()` is a cold start.
 */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const { route, data, hasNetwork = true, initialUrl, prepareApi } = options;
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());

  const phone = createFakePhone(hasNetwork);
  const api = new FakeApi(data, phone.hasNetwork);
  const socket = new FakeSocket();
  const adapters = createFakeAdapters({ token: SESSION_TOKEN, ...options.adapters });
  const services = createTestServices(api, socket);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl ?? null);
  prepareApi?.(api);

  await renderAsync(
    <SafeAreaProvider>
      <AppProviders adapters={adapters} services={services}>
        <NavigationRoot
          ref={navigation}
          isLinkingEnabled={initialUrl !== undefined}
          initialState={route && buildNavigationState(route)}
        >
          {element}
        </NavigationRoot>
      </AppProviders>
    </SafeAreaProvider>,
  );
  return { api, socket, phone, adapters, navigation, queryClient: services.queryClient };
}

export function renderApp(options?: RenderOptions) {
  // A finished tab transition starts a timer that updates BottomTabView outside `act`.
  jest.spyOn(Animated, 'parallel').mockReturnValue({ start: noop, stop: noop, reset: noop });
  return renderScreen(<RootNavigator />, options);
}
