import '@/global.css';

import { useState } from 'react';

import { AppProviders } from '@/application/app-providers';
import { NavigationRoot } from '@/application/navigation-root';
import { RootNavigator } from '@/application/root-navigator';
import { createServices } from '@/application/services';
import { applyStoredAppearance } from '@/lib/preferences';
import type { Adapters } from '@/platform';

// Runs at import, so that the first frame has the stored theme.
applyStoredAppearance();

type AppProps = { adapters: Adapters; apiUrl: string; isLinkingEnabled?: boolean };

export function App({ adapters, apiUrl, isLinkingEnabled = true }: AppProps) {
  const [services] = useState(() => createServices(apiUrl));

  return (
    <AppProviders adapters={adapters} services={services}>
      <NavigationRoot isLinkingEnabled={isLinkingEnabled}>
        <RootNavigator />
      </NavigationRoot>
    </AppProviders>
  );
}
