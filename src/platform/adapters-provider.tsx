import { createContext, use, type ReactNode } from 'react';

import type { Adapters } from './adapters';

const AdaptersContext = createContext<Adapters | null>(null);

type AdaptersProviderProps = { adapters: Adapters; children: ReactNode };

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters must be called inside AdaptersProvider.');
  }
  return adapters;
}
