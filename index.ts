import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/application/app';
import { parseApiUrl } from '@/lib/env';
import { nativeAdapters } from '@/platform/native';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);

function Root() {
  const app = createElement(App, { adapters: nativeAdapters, apiUrl });
  return createElement(SafeAreaProvider, null, app);
}

void preventAutoHideAsync();
registerRootComponent(Root);
