export type * from './adapters';
export { AdaptersProvider, useAdapters } from './adapters-provider';
export { useIsForeground } from './use-is-foreground';
