export { browserAdapters } from './browser-adapters';
export { createFakeAdapters } from './fake-adapters';
