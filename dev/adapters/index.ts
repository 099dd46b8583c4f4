export { browserAdapters } from './browser-adapters';
