export type * from './adapters';
export { AdaptersProvider, useAdapters } from './adapters-provider';
